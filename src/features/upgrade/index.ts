export { renderUpgradeSheet } from './UpgradeSheet';
export { usePurchase } from './usePurchase';
