import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/Chips';
import { Card, Column, Row } from '../../components/Layout';
import { DISCOUNT_TYPES } from '../../domain/totals';
import { t } from '../../i18n';
import { useEditor, useEditorValue } from './editorContext';
import { FieldWithMessage } from './EditorField';
import { typedCurrency } from './form';
import { FIELD_LABELS } from './labels';

const TYPES = DISCOUNT_TYPES.map((value) => ({
  value,
  label: t(`editor.discountTypes.${value}`),
  testID: `discount-${value}`,
}));

export function Adjustments() {
  const { session } = useEditor();
  const type = useEditorValue(({ form }) => form.discountType);
  const currency = useEditorValue(({ form }) => typedCurrency(form).slice(0, 3));
  const isCapped = useEditorValue(({ reading }) => reading.isDiscountCapped);

  return (
    <Card>
      <Column gap="xxs">
        <Row gap="sm" style={styles.pair}>
          <FieldWithMessage
            name="discountValue"
            testID="discount-value"
            label={FIELD_LABELS.discountValue}
            keypad="decimal"
            returnKeyType="done"
            placeholder="0"
            suffix={{ none: '', fixed: currency, percent: '%' }[type]}
            style={styles.half}
            // A typed discount is never ignored for want of a type.
            onTyped={(text) => type === 'none' && text && session.set('discountType', 'percent')}
          />
          <FieldWithMessage
            name="taxRate"
            testID="tax-rate"
            label={FIELD_LABELS.taxRate}
            keypad="decimal"
            returnKeyType="done"
            placeholder="0"
            suffix="%"
            style={styles.half}
          />
        </Row>
        {isCapped && (
          <AppText kind="caption" color="onWarningContainer" testID="discount-hint">
            {t(type === 'fixed' ? 'editor.cappedFixed' : 'editor.cappedPercent')}
          </AppText>
        )}
      </Column>
      <ChipGroup
        label={t('editor.discountType')}
        options={TYPES}
        value={type}
        onSelect={(chosen) => {
          if (chosen === 'none') session.set('discountValue', '');
          session.set('discountType', chosen);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
