export { ReceiptDetail } from './ReceiptDetail';
export { ReceiptList } from './ReceiptList';
export { useConfirmTransition } from './useConfirmTransition';
export { useFilterSummary } from './useFilterSummary';
export { useTakingsText } from './useTakingsText';
