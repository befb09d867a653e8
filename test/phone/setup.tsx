import AsyncStorage from '@react-native-async-storage/async-storage';
import '@shopify/flash-list/jestSetup';
import { resetPhone } from './phone';

// Only native code is replaced. All of the app's own code runs, src/native included.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-file-system', () => require('./fileSystemDouble'));
jest.mock('expo-localization', () => ({ getLocales: () => [require('./phone').phone.region] }));

// iOS says when a modal has gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect } = require('react');
  function Modal(props) {
    const { visible, onDismiss } = props;
    useEffect(() => void (!visible && onDismiss?.()), [visible, onDismiss]);
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

jest.mock('expo', () => {
  const { phone } = require('./phone');
  const isIos = require('react-native').Platform.OS === 'ios';
  const forward = (name) => [name, (...args) => phone.store[name](...args)];
  const module = Object.fromEntries(
    ['price', 'purchase', 'purchases', 'settle', 'addListener'].map(forward),
  );
  if (isIos) module.clearPickerInbox = async () => void phone.files.delete('file:///tmp/Inbox');
  if (isIos) module.sync = async () => 'ok';
  if (isIos) module.excludeFromBackup = async (uri) => void phone.excluded.push(uri);
  const actual = jest.requireActual('expo');
  return {
    ...actual,
    requireOptionalNativeModule: (name) =>
      name === 'ReceiptPlatform' ? module : actual.requireOptionalNativeModule(name),
  };
});

jest.mock('expo-sqlite', () => {
  const { phone } = require('./phone');
  const { sqlOn } = require('../support/sqlite');
  const isIos = require('react-native').Platform.OS === 'ios';
  // node:sqlite binds numbers as doubles, as iOS does. iOS also cuts a string at NUL.
  const bound = (value) => (isIos && typeof value === 'string' ? value.split('\0')[0] : value);
  return {
    async openDatabaseAsync() {
      await phone.opening;
      const sql = sqlOn(phone.database, (statement) => phone.beforeSql(statement));
      return {
        execAsync: sql.exec,
        prepareAsync: async (query) => ({
          async executeAsync(params) {
            const rows = await sql.all(query, params.map(bound));
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => undefined,
        }),
      };
    },
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (name, text) => createHash(name).update(text).digest('hex'),
    digest: async (name, bytes) => new Uint8Array(createHash(name).update(bytes).digest()).buffer,
  };
});

// The "PDF" holds the HTML that it was made from.
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => ({
    uri: require('./fileSystemDouble').cached('Print', html),
    numberOfPages: 1,
  })),
  printAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async (uri) => {
    const file = new (require('./fileSystemDouble').File)(uri);
    require('./phone').phone.shared.push({ name: file.name, text: await file.text() });
  }),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => {
    const { pickedText } = require('./phone').phone;
    if (pickedText === null) return { canceled: true, assets: null };
    if (require('react-native').Platform.OS === 'ios') {
      require('./phone').phone.files.set('file:///tmp/Inbox', pickedText);
    }
    const uri = require('./fileSystemDouble').cached('DocumentPicker', pickedText);
    return { canceled: false, assets: [{ uri, name: 'backup.json', size: null }] };
  }),
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => {
    const { pickedImage } = require('./phone').phone;
    if (!pickedImage) return { canceled: true, assets: null };
    const uri = require('./fileSystemDouble').cached('ImagePicker', 'photo');
    return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
  }),
}));

jest.mock('expo-image-manipulator', () => {
  const { phone } = require('./phone');
  const context = (size) => ({
    crop({ originX, originY, width, height }) {
      if (originX + width > size.width || originY + height > size.height) {
        throw new Error('Invalid crop options have been passed');
      }
      return context({ width, height });
    },
    resize: context,
    renderAsync: async () => ({
      ...size,
      async saveAsync({ format = 'jpeg', base64 }) {
        phone.savedImage = { ...size, format };
        return { base64: base64 ? phone.pickedImage.png : undefined };
      },
    }),
  });
  return {
    SaveFormat: { PNG: 'png' },
    ImageManipulator: {
      manipulate: (source) => context(typeof source === 'string' ? phone.pickedImage : source),
    },
  };
});

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
