export { ReceiptDetail } from './ReceiptDetail';
export { ReceiptList } from './ReceiptList';
export { useConfirmMove } from './useConfirmMove';
