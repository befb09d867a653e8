import type { Language } from './languages';
import type { Paper } from './paper';
import {
  settingsSchema,
  type Layout,
  type ReceiptFilter,
  type RegionFormat,
  type Settings,
  type Template,
} from './records';

/** What the Store takes from the device. */
export interface RegionDefaults {
  currency: string;
  paper: Paper;
  language: Language;
  format: RegionFormat;
}

// These are stored in English, and printed in the receipt's language.
export const STARTER_FOOTER = 'Thank you for your business.';
export const STARTER_METHODS = { cash: 'Cash', card: 'Card', transfer: 'Bank transfer' } as const;

const createStarter = (n: number, name: string, layout: Layout, accentColor: string): Template => ({
  id: `00000000-0000-4000-8000-00000000000${n}`,
  name,
  builtIn: true,
  archived: false,
  layout,
  accentColor,
  logoPath: null,
  footer: STARTER_FOOTER,
});

export const CLASSIC_TEMPLATE = createStarter(1, 'Classic', 'classic', '#1F3A5F');
export const STARTER_TEMPLATES: readonly Template[] = [
  CLASSIC_TEMPLATE,
  createStarter(2, 'Compact', 'compact', '#33393F'),
  createStarter(3, 'Modern', 'modern', '#006C4C'),
];

export const createDefaultSettings = (region: RegionDefaults, schemaVersion: number): Settings =>
  settingsSchema.parse({
    business: { name: '', address: '', taxId: '', contact: '' },
    prefix: 'R-',
    nextNumber: 1,
    padding: 4,
    defaultCurrency: region.currency,
    defaultTaxBp: 0,
    paymentMethods: Object.values(STARTER_METHODS),
    theme: 'system',
    paper: region.paper,
    language: region.language,
    isPro: false,
    schemaVersion,
  });

export const EMPTY_FILTER: ReceiptFilter = {
  statuses: [],
  from: null,
  to: null,
  minTotal: null,
  maxTotal: null,
  customerId: null,
  customerName: null,
  paymentMethod: null,
  query: '',
};
