import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';
import { deviceBilling } from './billing';
import { hasher } from './hasher';
import { logoFiles } from './logoFiles';
import { outbox } from './outbox';
import { pickFile, pickLogo } from './pickers';
import type { Device } from './ports';
import { preferences } from './preferences';
import { deviceRegion } from './region';
import { openDatabase } from './sqlite';

export const thisDevice = (): Device => ({
  region: deviceRegion(),
  billing: deviceBilling(),
  outbox,
  logos: logoFiles,
  hasher,
  preferences,
  openDatabase,
  pickFile,
  pickLogo,
  newId: randomUUID,
  isForeground: () => AppState.currentState === 'active',
  acknowledge: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => null),
});
