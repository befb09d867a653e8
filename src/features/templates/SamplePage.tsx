import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Layout';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { renderReceipt } from '../../documents/pdf/renderReceipt';
import { toDay } from '../../domain/day';
import { formatReceiptNumber } from '../../domain/numbering';
import {
  applyContent,
  createBlankContent,
  createDraftBase,
  EMPTY_CUSTOMER,
  resolvePrintSettings,
} from '../../domain/receipt';
import type { Settings, TemplateStyle } from '../../domain/records';
import { t } from '../../i18n';
import { PagesView } from '../../native/views/PagesView';

const sampleReceipt = (settings: Settings, now: Date) =>
  applyContent(
    { ...createDraftBase('', now.toISOString()), status: 'paid' },
    {
      ...createBlankContent(settings),
      number: formatReceiptNumber(settings),
      issueDate: toDay(now),
      customerSnapshot: { ...EMPTY_CUSTOMER, name: t('editor.customerName') },
      lines: [
        {
          description: t('templates.sampleFirst'),
          quantityMilli: 2000,
          unitPrice: 1000,
          untaxed: false,
        },
        {
          description: t('templates.sampleSecond'),
          quantityMilli: 1000,
          unitPrice: 550,
          untaxed: false,
        },
      ],
    },
  );

type SamplePageProps = Omit<TemplateStyle, 'logoPath'> & { logo: string | null };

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
    const style = { layout, accentColor, footer, logoPath: null };
    const receipt = sampleReceipt(settings, now());
    const print = resolvePrintSettings(receipt, settings, formats.region);
    return renderReceipt({ receipt, business, style, logo, paper, print });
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
