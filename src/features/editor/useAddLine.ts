import { useOverlays } from '../../context/overlays';
import { Refusal } from '../../domain/refusal';
import { LIMITS } from '../../domain/text';
import { failureText } from '../../i18n';
import { useEditor } from './editorContext';
import { lineField } from './form';

export function useAddLine(): () => void {
  const { session, fields } = useEditor();
  const { toast } = useOverlays();
  return () => {
    const id = session.addLine();
    if (id) fields.focus(lineField(id, 'description'));
    else toast(failureText(new Refusal('tooManyLines', String(LIMITS.lines))));
  };
}
