export const proStrings = {
  pro: {
    title: 'Sales Receipt Pro',
    pitch: 'One payment, yours for good.',
    active: 'Pro is active. Everything is unlocked.',
    benefits: {
      unlimited: 'Unlimited active receipts',
      templates: 'Your own templates, with your logo',
      look: 'PDF colours, footer and layouts',
      filters: 'Advanced filters and saved views',
      exports: 'Batch and date-range exports',
    },
    buy: 'Buy',
    buyFor: 'Buy for {{price}}',
    restore: 'Restore purchase',
    notNow: 'Not now',
    sandbox: 'This is a sandbox purchase. Nothing is charged.',
    outcome: {
      unlocked: 'Pro is unlocked. Thank you!',
      unavailable: 'Store unavailable, try later',
      refused: 'The store refused the purchase. Nothing was changed.',
      pending: 'The payment is pending. Pro unlocks as soon as it goes through.',
      notOwned: 'This store account has no Pro purchase.',
    },
  },
} as const;
