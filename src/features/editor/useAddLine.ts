import { useOverlays } from '../../context/overlays';
import { AppError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { translateError } from '../../i18n';
import { useEditor } from './editorContext';
import { lineField } from './form';

export function useAddLine(): () => void {
  const { session, fields } = useEditor();
  const { toast } = useOverlays();
  return () => {
    const id = session.addLine();
    if (id) fields.focus(lineField(id, 'description'));
    else toast(translateError(new AppError('tooManyLines', String(LIMITS.lines))));
  };
}
