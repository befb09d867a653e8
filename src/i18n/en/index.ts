import { backupStrings } from './backup';
import { commonStrings } from './common';
import { customersStrings } from './customers';
import { editorStrings } from './editor';
import { errors } from './errors';
import { exportsStrings } from './exports';
import { previewStrings } from './preview';
import { privacyStrings } from './privacy';
import { proStrings } from './pro';
import { receiptsStrings } from './receipts';
import { settingsStrings } from './settings';
import { validation } from './validation';

export const translation = {
  ...commonStrings,
  ...receiptsStrings,
  ...editorStrings,
  ...customersStrings,
  ...previewStrings,
  ...exportsStrings,
  ...settingsStrings,
  ...backupStrings,
  ...privacyStrings,
  ...proStrings,
  errors,
  validation,
};
