import { Chip, ChipRow } from '../../../components/Chips';
import { LanguageChips } from '../../../components/LanguageChips';
import { CancelButton, Sheet } from '../../../components/sheets/Sheet';
import { useOverlays } from '../../../context/overlays';
import { useSettings } from '../../../context/queries';
import { useTask } from '../../../context/useTask';
import type { Language } from '../../../domain/languages';
import { t } from '../../../i18n';
import { LANGUAGE_NAMES } from '../../../i18n/print';
import { useEditor, useEditorState } from '../editorContext';

/** Lets one receipt be printed in another language than that of Settings. */
export function LanguageChip() {
  const editor = useEditor();
  const settings = useSettings();
  const { showSheet } = useOverlays();
  const task = useTask<'choose'>();
  const current = useEditorState(({ form }) => form.language) ?? settings.language;

  async function choose() {
    const chosen = await showSheet<Language>((close) => (
      <Sheet title={t('field.language')}>
        <LanguageChips hideLabel value={current} onSelect={close} />
        <CancelButton onPress={close} />
      </Sheet>
    ));
    if (chosen) editor.setValues({ language: chosen === settings.language ? null : chosen });
  }

  return (
    <ChipRow>
      <Chip
        icon="language"
        label={t('editor.printedIn', { language: LANGUAGE_NAMES[current] })}
        testID="language"
        onPress={() => task.run('choose', choose)}
      />
    </ChipRow>
  );
}
