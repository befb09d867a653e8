export const customersStrings = {
  customers: {
    add: 'Add a customer',
    new: 'New customer',
    search: 'Search customers',
    emptyTitle: 'No customers yet',
    emptyBody: 'Add a customer once, and pick them on any receipt.',
    noMatchBody: 'Try another name, email, phone or address.',
    deleteBody: 'Past receipts keep their copy of this customer’s details.',
  },
} as const;
