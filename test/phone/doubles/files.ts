jest.mock('expo-file-system', () => require('./fileSystem'));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (name, bytes) => new Uint8Array(createHash(name).update(bytes).digest()).buffer,
  };
});

// The "PDF" holds the HTML that it was made from.
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => ({
    uri: require('./fileSystem').cached('Print', html),
    numberOfPages: 1,
  })),
  printAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async (uri) => {
    const file = new (require('./fileSystem').File)(uri);
    require('../phone').phone.shared.push({ name: file.name, text: await file.text() });
  }),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => {
    const { pickedText } = require('../phone').phone;
    if (pickedText === null) return { canceled: true, assets: null };
    if (require('react-native').Platform.OS === 'ios') {
      require('../phone').phone.files.set('file:///tmp/Inbox', pickedText);
    }
    const uri = require('./fileSystem').cached('DocumentPicker', pickedText);
    return { canceled: false, assets: [{ uri, name: 'backup.json', size: null }] };
  }),
}));
