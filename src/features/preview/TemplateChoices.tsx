import { ChipGroup } from '../../components/Chips';
import { useSettings, useTemplates } from '../../context/queries';
import { useProGate } from '../../context/useProGate';
import { t } from '../../i18n';

interface TemplateChoicesProps {
  value: string;
  /** The Draft's stored template, which it may keep even without Pro. */
  stored: string;
  hideLabel?: boolean;
  onChoose(id: string): void;
}

export function TemplateChoices({ value, stored, hideLabel, onChoose }: TemplateChoicesProps) {
  const { isPro } = useSettings();
  const gate = useProGate();
  const choices = (useTemplates().data ?? []).map(({ id, name, builtIn }) => ({
    value: id,
    label: name,
    locked: !isPro && !builtIn && id !== stored,
  }));
  const isLocked = (id: string) => choices.some((choice) => choice.value === id && choice.locked);
  return (
    <ChipGroup
      label={t('field.template')}
      hideLabel={hideLabel}
      options={choices}
      value={value}
      onSelect={(id) => (isLocked(id) ? gate(() => onChoose(id)).onPress() : onChoose(id))}
    />
  );
}
