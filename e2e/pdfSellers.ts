import { getRegionDefaults } from '../src/i18n/region';
import { createPng } from '../test/support/images';
import { customer, line, receipt } from '../test/support/receipts';

function createPrint(languageCode, regionCode, marks, currencyCode, words) {
  const [digitGroupingSeparator, decimalSeparator] = marks;
  const device = { languageCode, regionCode, decimalSeparator, digitGroupingSeparator };
  const { language, format, currency } = getRegionDefaults({ ...device, currencyCode });
  return { language, format, defaultCurrency: currency, ...words };
}

export const PLUMBER = {
  shown: receipt({
    status: 'paid',
    number: 'R-0042',
    customerSnapshot: customer('Dana Whitfield', {
      address: '310 Dean Street\nBrooklyn, NY 11217',
    }),
    lines: [line('Parts', 96_350), { ...line('Labour', 9000, 5000), untaxed: true }],
    taxRateBp: 887,
    taxRateExtra: 50,
    paymentMethod: 'Check',
    paymentReference: 'No. 1042',
  }),
  style: {
    paper: 'letter',
    business: {
      name: 'Ortiz Plumbing',
      address: '88 Fulton Street\nNew York, NY 10038',
      contact: '(212) 555-0147',
      taxId: '',
    },
    print: createPrint('en', 'US', ',.', 'USD', { taxName: 'Sales tax' }),
  },
};

export const STALL = {
  shown: receipt({
    status: 'paid',
    currency: 'GBP',
    lines: [line('Wildflower honey', 1200), line('Beeswax candle', 500, 3000)],
    taxRateBp: 2000,
    taxIncluded: true,
    cashReceived: 3000,
  }),
  style: {
    paper: 'roll58',
    business: {
      name: 'Borough Bees',
      address: 'Stall 14, London SE1',
      contact: '',
      taxId: 'GB 123 4567 89',
    },
    print: createPrint('en', 'GB', ',.', 'GBP', { taxName: 'VAT', taxIdLabel: 'VAT no.' }),
  },
};

export const TUTOR = {
  shown: receipt({
    status: 'paid',
    currency: 'EUR',
    issueDate: '2027-03-06',
    customerSnapshot: customer('Familie Özdemir'),
    lines: [line('Nachhilfe Mathematik', 3200, 1500)],
    paymentMethod: 'Bank transfer',
    notes: 'Gemäß § 19 UStG wird keine Umsatzsteuer berechnet.',
  }),
  style: {
    business: {
      name: 'Jana Krüger',
      address: 'Lindenstraße 5\n04109 Leipzig',
      contact: '0341 555 0182',
      taxId: '231/123/45678',
    },
    print: createPrint('de', 'DE', '.,', 'EUR'),
  },
};

export const JOINER = {
  shown: receipt({
    status: 'refunded',
    currency: 'CAD',
    issueDate: '2026-11-20',
    updatedAt: new Date(2027, 0, 6, 23, 30).toISOString(),
    customerSnapshot: customer('Priya Nair', { email: 'priya@nair.example' }),
    lines: [line('Oak shelf, oiled', 14_000, 2000), line('Fitting, per hour', 8000, 1500)],
    taxRateBp: 1300,
    paymentMethod: 'Card',
  }),
  style: {
    paper: 'letter',
    logo: createPng(510, 102),
    business: {
      name: 'Maple Joinery',
      address: '27 Mill Road\nGuelph, ON N1H 2A9',
      contact: 'shop@maple.example',
      taxId: '12345 6789 RT0001',
    },
    print: createPrint('en', 'CA', ',.', 'CAD', { taxName: 'HST', taxIdLabel: 'HST no.' }),
  },
};
