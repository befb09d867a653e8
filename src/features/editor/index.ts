export { EditorScreen } from './EditorScreen';
export { RecoveryPrompt } from './RecoveryPrompt';
