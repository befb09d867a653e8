import { useDeferredValue, useMemo } from 'react';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { renderReceipt, type ReceiptPages } from '../../documents/pdf/renderReceipt';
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

export type SampleStyle = Omit<TemplateStyle, 'logoPath'> & { logo: string | null };

const SAMPLE_LINES = [
  { description: t('templates.sampleFirst'), quantityMilli: 2000, unitPrice: 1000 },
  { description: t('templates.sampleSecond'), quantityMilli: 1000, unitPrice: 550 },
  { description: t('templates.sampleThird'), quantityMilli: 3000, unitPrice: 1200 },
].map((line) => ({ ...line, untaxed: false }));

const createSampleReceipt = (settings: Settings, now: Date) =>
  applyContent(
    { ...createDraftBase('', now.toISOString()), status: 'paid' },
    {
      ...createBlankContent(settings),
      number: formatReceiptNumber(settings),
      issueDate: toDay(now),
      customerSnapshot: { ...EMPTY_CUSTOMER, name: t('templates.sampleCustomer') },
      lines: SAMPLE_LINES,
    },
  );

/** A made-up sale in this style, with the seller's own details, paper and language. */
export function useSamplePages({ layout, accentColor, logo, ...rest }: SampleStyle): ReceiptPages {
  const footer = useDeferredValue(rest.footer);
  const { formats, now } = useServices();
  const settings = useSettings();
  return useMemo(() => {
    const name = settings.business.name || t('templates.sampleBusiness');
    const receipt = createSampleReceipt(settings, now());
    return renderReceipt({
      receipt,
      business: { ...settings.business, name },
      style: { layout, accentColor, footer, logoPath: null },
      logo,
      paper: settings.paper,
      print: resolvePrintSettings(receipt, settings, formats.region),
    });
  }, [layout, accentColor, footer, logo, settings, formats, now]);
}
