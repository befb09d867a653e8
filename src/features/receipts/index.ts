export { ReceiptDetail } from './ReceiptDetail';
export { ReceiptList } from './ReceiptList';
export { useConfirmTransition } from './useConfirmTransition';
