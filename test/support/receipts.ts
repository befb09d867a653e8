import { renderReceipt } from '../../src/documents/pdf/renderReceipt';
import { createDefaultSettings, STARTER_TEMPLATES } from '../../src/domain/defaults';
import {
  applyContent,
  createBlankContent,
  createDraftBase,
  resolvePrintSettings,
} from '../../src/domain/receipt';
import { getRegionDefaults } from '../../src/i18n/region';

export const US = {
  languageCode: 'en',
  regionCode: 'US',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
  currencyCode: 'USD',
};

export const REGION = { ...getRegionDefaults(US), paper: 'a4' };
const SETTINGS = createDefaultSettings(REGION, 0);

export const BUSINESS = {
  name: 'Harbour Plumbing',
  address: '12 Quay Street\nPortland, ME 04101',
  taxId: '01-2345678',
  contact: 'hello@harbour.example',
};

export const line = (description, unitPrice = 1000, quantityMilli = 1000) => ({
  description,
  quantityMilli,
  unitPrice,
  untaxed: false,
});

/** The sale of the first acceptance check: 25.50 − 2.55 + 1.89 = 24.84. */
export const SALE = {
  lines: [line('Copper pipe', 1000, 2000), line('Sealant', 550)],
  discountType: 'percent',
  discountValue: 1000,
  taxRateBp: 825,
};

export const customer = (name, more = {}) => ({ name, email: '', phone: '', address: '', ...more });

export const content = (change = {}) => ({
  ...createBlankContent(SETTINGS),
  number: 'R-0001',
  issueDate: '2027-01-06',
  ...change,
});

export const receipt = ({ status = 'issued', updatedAt, ...change } = {}) =>
  applyContent(
    { ...createDraftBase('id', updatedAt ?? '2027-01-06T12:00:00.000Z'), status },
    content(change),
  );

export function createSource(
  shown,
  { layout = 'classic', paper = 'a4', business = BUSINESS, logo = null, print = {}, ...style } = {},
) {
  const starter = STARTER_TEMPLATES.find((template) => template.layout === layout);
  return {
    ...{ receipt: shown, business, style: { ...starter, ...style }, logo, paper },
    print: { ...resolvePrintSettings(shown, SETTINGS, REGION.format), ...print },
  };
}

export const renderPages = (shown, style) => renderReceipt(createSource(shown, style));
