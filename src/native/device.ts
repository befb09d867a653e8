import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AppState } from 'react-native';
import { createBilling } from './billing/createBilling';
import { createDatabaseFiles } from './database/createDatabaseFiles';
import { fileSharer } from './files/fileSharer';
import { hasher } from './files/hasher';
import { pickFile } from './files/pickFile';
import { createTempFile } from './files/tempFile';
import { logoFiles } from './images/logoFiles';
import { pickLogo } from './images/pickLogo';
import { preferences } from './system/preferences';
import { getRegion } from './system/region';
import type { Device } from './types';

export const createDevice = (): Device => ({
  region: getRegion(),
  billing: createBilling(),
  sharer: fileSharer,
  logos: logoFiles,
  hasher,
  preferences,
  databases: createDatabaseFiles(),
  createTempFile,
  pickFile,
  pickLogo,
  newId: randomUUID,
  isForeground: () => AppState.currentState === 'active',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  vibrateSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => null),
});
