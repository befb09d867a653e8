import AsyncStorage from '@react-native-async-storage/async-storage';
import '@shopify/flash-list/jestSetup';
import { TextInput } from 'react-native';
import './doubles/files';
import './doubles/images';
import './doubles/sqlite';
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
jest.mock('expo-localization', () => ({ getLocales: () => [require('./phone').phone.region] }));

// As on iOS: a modal that opens while a system picker is closing is never shown, and never says
// that it has gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useState } = require('react');
  const { phone } = require('./phone');
  const isIos = require('react-native/Libraries/Utilities/Platform').default.OS === 'ios';
  function Modal(props) {
    const { visible, onDismiss } = props;
    const [isRefused] = useState(isIos && phone.isPickerClosing);
    useEffect(
      () => void (!visible && !isRefused && onDismiss?.()),
      [visible, isRefused, onDismiss],
    );
    return visible && !isRefused ? createElement('Modal', props) : null;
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

// React Native's own mock lacks this method of a real input.
TextInput.prototype.setSelection = jest.fn();

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

// Real timers fire between a test's steps, and React would print a page about each.
const printError = console.error;
console.error = (...args) => /not wrapped in act/.test(args[0]) || printError(...args);
