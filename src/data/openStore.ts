import type { Store } from '../domain/store';
import type { DatabaseFiles } from '../native/database/types';
import { createBulkMethods } from './bulk';
import type { StoreEnvironment } from './common';
import { createConnection } from './connection';
import { createCustomerMethods } from './customers';
import { openLiveDatabase, type LastKnown } from './liveDatabase';
import { createReceiptQueryMethods } from './receiptQueries';
import { createReceiptWriteMethods } from './receiptWrites';
import { createRecoveryMethods } from './recovery';
import { createSavedViewMethods } from './savedViews';
import { createSettingsMethods } from './settings';
import { createSuggestionMethods } from './suggestions';
import { createTemplateMethods } from './templates';

/** If the database does not open, every call is refused but those that restore or erase. */
export function openStore(
  files: DatabaseFiles,
  environment: StoreEnvironment & { readLastKnown(): Promise<LastKnown> },
  onChange: () => unknown = () => undefined,
): Store {
  const { region, readLastKnown } = environment;
  const opening = openLiveDatabase(files, region, readLastKnown);
  const context = { ...environment, db: createConnection(opening, onChange) };
  return {
    ...createSettingsMethods(context),
    ...createReceiptWriteMethods(context),
    ...createReceiptQueryMethods(context),
    ...createRecoveryMethods(context),
    ...createSuggestionMethods(context),
    ...createCustomerMethods(context),
    ...createTemplateMethods(context),
    ...createSavedViewMethods(context),
    ...createBulkMethods(context, files, readLastKnown),
  };
}
