export { TemplateList } from './TemplateList';
export { TemplateScreen } from './TemplateScreen';
