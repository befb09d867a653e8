import { AppText, type AppTextProps } from '../../components/AppText';
import { useServices } from '../../context/services';
import type { Hundredths } from '../../domain/money';
import { useEditorState } from './editorContext';
import type { ParsedForm } from './state/parseForm';

type Select = (parsed: ParsedForm) => Hundredths | null | undefined;

// Only the characters, so that a new figure redraws nothing around it.
function Digits({ select }: { select: Select }) {
  const { formats } = useServices();
  const value = useEditorState(({ parsed }) => select(parsed));
  return value == null ? '–' : formats.amount(value);
}

/** A figure that follows each key. */
export const EditorAmount = ({ select, ...text }: AppTextProps & { select: Select }) => (
  <AppText {...text}>
    <Digits select={select} />
  </AppText>
);
