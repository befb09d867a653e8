import { useOverlays } from '../../../context/overlays';
import { LIMITS } from '../../../domain/limits';
import { t } from '../../../i18n';
import { useEditor } from '../editorContext';

export function useAddLine(): () => void {
  const editor = useEditor();
  const { toast } = useOverlays();
  return () => {
    if (!editor.addLine()) toast(t('errors.tooManyLines', { detail: LIMITS.lines }));
  };
}
