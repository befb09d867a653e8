import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AllowanceBanner } from '../../components/AllowanceBanner';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { Card, Column } from '../../components/Layout';
import { pageStyles } from '../../components/Page';
import { useScreenHeight } from '../../design/theme';
import { space } from '../../design/tokens';
import type { Receipt } from '../../domain/records';
import { LineList } from './lines/LineList';
import { DisclaimerLink } from './panel/DisclaimerLink';
import { SendButtons } from './panel/SendButtons';
import { CustomerFields } from './sections/CustomerFields';
import { DiscountField, TaxField } from './sections/DiscountAndTaxFields';
import { PaymentFields } from './sections/PaymentFields';
import { ReceiptFields } from './sections/ReceiptFields';
import type { EditorActions } from './useEditorActions';

const Sections = memo(function Sections({ receipt }: { receipt: Receipt }) {
  return (
    <>
      <AllowanceBanner />
      <LineList />
      <Card>
        <CustomerFields />
        <PaymentFields />
      </Card>
      <Card>
        <DiscountField />
        <TaxField />
      </Card>
      <Card>
        <ReceiptFields receipt={receipt} />
      </Card>
    </>
  );
});

/** All that scrolls. On a short screen it ends with what the totals panel has no room for. */
export function EditorForm({ receipt, actions }: { receipt: Receipt; actions: EditorActions }) {
  const isShort = useScreenHeight() === 'short';
  return (
    <FormScrollView testID="editor-list" style={styles.fill} contentStyle={styles.centered}>
      <Column gap="xs" style={[pageStyles.column, styles.content]}>
        <Sections receipt={receipt} />
        {isShort && <SendButtons actions={actions} />}
        {isShort && <DisclaimerLink />}
      </Column>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  content: { paddingTop: space.xs, paddingBottom: space.xl },
});
