export { PreviewScreen } from './PreviewScreen';
export { TemplateChoices } from './TemplateChoices';
export { usePages } from './usePages';
export { useSendPdf } from './useSendPdf';
