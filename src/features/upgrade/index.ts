export { renderUpgradeSheet } from './UpgradeSheet';
export { usePurchase } from './usePurchase';
export { PurchaseConfirmation } from './PurchaseConfirmation';
