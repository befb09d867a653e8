export { upgradeSheet } from './UpgradeSheet';
export { usePurchase } from './usePurchase';
