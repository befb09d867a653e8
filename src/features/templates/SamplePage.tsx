import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Layout';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { receiptPages } from '../../documents/pdf/receiptPages';
import { dayOf } from '../../domain/day';
import { receiptNumber } from '../../domain/numbering';
import { blankContent, newDraft, NO_PARTY, withContent } from '../../domain/receipt';
import type { Look, Settings } from '../../domain/records';
import { t } from '../../i18n';
import { pageLabels } from '../../i18n/pageLabels';
import { PagesView } from '../../native/PagesView';

const sampleReceipt = (settings: Settings, now: Date) =>
  withContent(
    { ...newDraft('', now.toISOString()), status: 'paid' },
    {
      ...blankContent(settings),
      number: receiptNumber(settings),
      issueDate: dayOf(now),
      customerSnapshot: { ...NO_PARTY, name: t('editor.customerName') },
      lines: [
        { description: t('templates.sampleFirst'), quantityMilli: 2000, unitPrice: 1000 },
        { description: t('templates.sampleSecond'), quantityMilli: 1000, unitPrice: 550 },
      ],
    },
  );

type SamplePageProps = Omit<Look, 'logoPath'> & { logo: string | null };

export function SamplePage(props: SamplePageProps) {
  const { layout, accentColor, logo } = props;
  const footer = useDeferredValue(props.footer);
  const { formats, now } = useServices();
  const settings = useSettings();
  const pages = useMemo(() => {
    const { paper } = settings;
    const business = {
      ...settings.business,
      name: settings.business.name || t('settings.businessName'),
    };
    const look = { layout, accentColor, footer, logoPath: null };
    const receipt = sampleReceipt(settings, now());
    return receiptPages({ receipt, business, look, logo, paper }, pageLabels, formats);
  }, [layout, accentColor, footer, logo, settings, formats, now]);

  return (
    <Card
      flush
      style={[
        styles.card,
        { maxWidth: pages.screenWidth, aspectRatio: pages.screenWidth / pages.screenHeight },
      ]}
    >
      <PagesView pages={pages} label={t('templates.sample')} testID="sample-frame" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: '100%', alignSelf: 'center' } });
