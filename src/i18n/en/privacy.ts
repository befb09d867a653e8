// docs/privacy.md has the same text, for the stores' listings.
export const privacyStrings = {
  privacy: {
    title: 'Privacy policy',
    hint: 'Nothing is collected',
    sections: {
      collected: {
        heading: 'What is collected',
        body: 'Nothing. Sales Receipt has no account, server, advertising or analytics, and its makers receive no data from it.',
      },
      stored: {
        heading: 'What is stored',
        body: 'Your receipts, customers, templates, logos and settings stay in the app’s private storage on this device. They are left out of iCloud and Android backups.',
      },
      shared: {
        heading: 'What leaves the device',
        body: 'Only the PDFs, CSV files and backups that you share, save or print, and only to where you send them. These files are not encrypted, and can hold your customers’ details.',
      },
      photos: {
        heading: 'Photos',
        body: 'The app reads only the picture that you pick as a logo.',
      },
      purchases: {
        heading: 'Purchases',
        body: 'Apple or Google handles the Pro purchase under its own privacy policy. The app asks the store for the price and whether you own Pro, and never sees your payment details.',
      },
      deleting: {
        heading: 'Deleting your data',
        body: 'Delete all data, in Settings, removes everything that the app stores. So does uninstalling it. Files that you have sent elsewhere are not affected.',
      },
    },
  },
} as const;
