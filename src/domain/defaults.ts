import type { Layout, Paper, ReceiptFilter, Settings, Template } from './records';

/** What a fresh install takes from the device. */
export interface RegionDefaults {
  currency: string;
  paper: Paper;
}

const createStarter = (n: number, name: string, layout: Layout, accentColor: string): Template => ({
  id: `00000000-0000-4000-8000-00000000000${n}`,
  name,
  builtIn: true,
  layout,
  accentColor,
  logoPath: null,
  footer: 'Thank you for your business.',
});

export const CLASSIC_TEMPLATE = createStarter(1, 'Classic', 'classic', '#1F3A5F');
export const STARTER_TEMPLATES: readonly Template[] = [
  CLASSIC_TEMPLATE,
  createStarter(2, 'Compact', 'compact', '#33393F'),
  createStarter(3, 'Modern', 'modern', '#006C4C'),
];

export const createDefaultSettings = (region: RegionDefaults): Omit<Settings, 'schemaVersion'> => ({
  business: { name: '', address: '', taxId: '', contact: '' },
  prefix: 'R-',
  nextNumber: 1,
  padding: 4,
  defaultCurrency: region.currency,
  defaultTaxBp: 0,
  paymentMethods: ['Cash', 'Card', 'Bank transfer'],
  theme: 'system',
  paper: region.paper,
  isPro: false,
});

export const EMPTY_FILTER: ReceiptFilter = {
  statuses: [],
  from: null,
  to: null,
  minTotal: null,
  maxTotal: null,
  customerId: null,
  paymentMethod: null,
  query: '',
};
