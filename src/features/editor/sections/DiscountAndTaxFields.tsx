import { PixelRatio, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/Chips';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Column, Row } from '../../../components/Layout';
import { useSettings } from '../../../context/queries';
import { DISCOUNT_TYPES } from '../../../domain/totals';
import { t } from '../../../i18n';
import { useEditor, useEditorState } from '../editorContext';
import { EditorInput, InputError } from '../EditorInput';
import { hasTaxRate } from '../state/editorStore';
import { FIELDS } from '../state/fields';
import { useCurrencyLabel } from '../useCurrencyLabel';

const DISCOUNT = { name: 'discountValue', testID: 'discount-value' } as const;
const TAX = { name: 'taxRate', testID: 'tax-rate' } as const;
const FIGURE = { keypad: 'decimal', returnKeyType: 'done', placeholder: '0' } as const;

export function DiscountField() {
  const editor = useEditor();
  const currency = useCurrencyLabel() || t('editor.discountTypes.fixed');
  const type = useEditorState(({ form }) => form.discountType);
  const isCapped = useEditorState(({ parsed }) => parsed.isDiscountCapped);
  const isGuessed = useEditorState(
    (state) => state.isDiscountTypeGuessed && state.form.discountValue !== '',
  );
  const signs = { none: undefined, fixed: currency, percent: '%' };
  const hint = [
    isGuessed && t('editor.discountGuessed', { currency }),
    isCapped && t(type === 'fixed' ? 'editor.cappedFixed' : 'editor.cappedPercent'),
  ].filter(Boolean);

  return (
    <Column gap="xxs">
      <Row wrap style={styles.pair}>
        <EditorInput
          {...DISCOUNT}
          {...FIGURE}
          label={FIELDS.discountValue.label}
          suffix={signs[type]}
          style={styles.discount}
        />
        <ChipGroup
          label={t('editor.discountType')}
          hideLabel
          options={DISCOUNT_TYPES.map((value) => ({
            value,
            label: t(`editor.discountTypes.${value}`),
            text: signs[value],
            testID: `discount-${value}`,
          }))}
          value={type}
          onSelect={editor.chooseDiscountType}
        />
      </Row>
      <InputError {...DISCOUNT} />
      {hint.length > 0 && (
        <AppText kind="caption" color="onWarningContainer" testID="discount-hint">
          {hint.join(' ')}
        </AppText>
      )}
    </Column>
  );
}

export function TaxField() {
  const editor = useEditor();
  const { taxName } = useSettings();
  const isIncluded = useEditorState(({ form }) => form.taxIncluded);
  const hasRate = useEditorState(hasTaxRate);
  return (
    <Column gap="xxs">
      <Row wrap gap="sm" style={styles.pair}>
        <EditorInput
          {...TAX}
          {...FIGURE}
          label={taxName ? t('editor.namedTaxRate', { taxName }) : FIELDS.taxRate.label}
          suffix="%"
          style={styles.tax}
        />
        {(hasRate || isIncluded) && (
          <SwitchRow
            label={t('field.taxIncluded', { taxName: taxName || t('field.taxInSentence') })}
            testID="tax-included"
            value={isIncluded}
            onChange={(taxIncluded) => editor.setValues({ taxIncluded })}
          />
        )}
      </Row>
      <InputError {...TAX} />
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-end', rowGap: 0 },
  discount: { flexGrow: 1, width: 80 * PixelRatio.getFontScale() },
  tax: { width: 124 * PixelRatio.getFontScale(), maxWidth: '100%' },
});
