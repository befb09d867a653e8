import { LANGUAGES, type Language } from '../domain/languages';
import { t } from '../i18n';
import { LANGUAGE_NAMES } from '../i18n/print';
import { ChipGroup } from './Chips';

const OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
  testID: `language-${value}`,
}));

interface LanguageChipsProps {
  value: Language;
  hideLabel?: boolean;
  onSelect(language: Language): void;
}

export const LanguageChips = (props: LanguageChipsProps) => (
  <ChipGroup label={t('field.language')} options={OPTIONS} {...props} />
);
