import { requireOptionalNativeModule } from 'expo';
import type { StoreModule } from './billing/storeBilling';

interface PlatformModule extends StoreModule {
  /** iOS only. */
  excludeFromBackup?(folderUri: string): Promise<void>;
  /** iOS only. */
  clearPickerInbox?(): Promise<void>;
}

/** The module in modules/receipt-platform. It is null on web and in Expo Go. */
export const platformModule = requireOptionalNativeModule<PlatformModule>('ReceiptPlatform');
