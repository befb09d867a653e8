import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { useSettings } from '../../../context/queries';
import { useServices } from '../../../context/services';
import { space } from '../../../design/tokens';
import type { Totals } from '../../../domain/totals';
import { t } from '../../../i18n';
import { toMoneyPrefix } from '../../../i18n/formats';
import { getDiscountLabel, getShortTaxLabel, getTaxLabel } from '../../../i18n/totalsLabels';
import { EditorAmount } from '../EditorAmount';
import { useEditorState } from '../editorContext';
import { useCurrencyLabel } from '../useCurrencyLabel';

interface CompactProps {
  /** On a short screen, or with large text, the labels leave out their rates. */
  isCompact: boolean;
}

interface TotalsRowProps {
  label: string;
  figure: keyof Totals;
  testID: string;
  sign?: string;
}

const TotalsRow = ({ label, figure, testID, sign }: TotalsRowProps) => (
  <Row accessible style={styles.row}>
    <AppText kind="caption" color="textMuted" style={styles.label} testID={`${testID}-label`}>
      {label}
    </AppText>
    <AppText kind="caption" style={styles.figure}>
      {sign}
      <EditorAmount
        kind="caption"
        style={styles.figure}
        testID={testID}
        select={({ totals }) => totals[figure]}
      />
    </AppText>
  </Row>
);

function DiscountRow({ isCompact }: CompactProps) {
  const { formats } = useServices();
  const label = useEditorState(({ parsed }) =>
    isCompact ? t('totals.discount') : getDiscountLabel(parsed.content, formats),
  );
  const sign = useEditorState(({ parsed }) => (parsed.totals.discountAmt > 0 ? '−' : ''));
  return <TotalsRow label={label} sign={sign} figure="discountAmt" testID="discount-amount" />;
}

function TaxRow({ isCompact }: CompactProps) {
  const { formats } = useServices();
  const { taxName } = useSettings();
  const label = useEditorState(({ parsed }) =>
    isCompact
      ? getShortTaxLabel(parsed.content, taxName)
      : getTaxLabel(parsed.content, parsed.taxBase, taxName, formats),
  );
  return <TotalsRow label={label} figure="taxAmt" testID="tax-amount" />;
}

function Total({ isCompact }: CompactProps) {
  const currency = useCurrencyLabel();
  const isPartial = useEditorState(({ shownErrors }) =>
    [...shownErrors.values()].some((it) => it.affectsTotals),
  );
  const text = {
    kind: isCompact ? 'title' : 'total',
    color: isPartial ? 'textMuted' : 'primary',
  } as const;
  return (
    <View accessible style={styles.total}>
      <AppText
        kind="caption"
        color={isPartial ? 'onWarningContainer' : 'textMuted'}
        align="right"
        testID="total-label"
      >
        {t(isPartial ? 'totals.partial' : 'totals.total')}
      </AppText>
      <AppText {...text} align="right">
        {toMoneyPrefix(currency)}
        <EditorAmount {...text} testID="total" select={({ totals }) => totals.total} />
      </AppText>
    </View>
  );
}

export const LiveTotals = ({ isCompact }: CompactProps) => (
  <Row wrap gap="md" style={styles.totals}>
    <View style={[styles.parts, !isCompact && styles.wrapping]}>
      <TotalsRow label={t('totals.subtotal')} figure="subtotal" testID="subtotal" />
      <DiscountRow isCompact={isCompact} />
      <TaxRow isCompact={isCompact} />
    </View>
    <Total isCompact={isCompact} />
  </Row>
);

const styles = StyleSheet.create({
  totals: { rowGap: 0 },
  parts: { flexGrow: 1, flexShrink: 1 },
  wrapping: { flexBasis: 150 },
  label: { flexGrow: 1, flexShrink: 1 },
  row: { alignItems: 'flex-start', gap: space.xs },
  figure: { fontWeight: '600', fontVariant: ['tabular-nums'] },
  total: { flexShrink: 1, minWidth: 110, marginLeft: 'auto' },
});
