import type { BulkStore } from './bulkStore';
import type { Hundredths } from './money';
import type { Numbering } from './numbering';
import type { ReceiptWithLines } from './receipt';
import type { Customer, CustomerDetails, Receipt, ReceiptContent } from './records';
import type { ReceiptFilter, SavedView, Settings, StatusEvent, Template } from './records';
import type { StatusTransition } from './status';

export type ReceiptSummary = Pick<
  Receipt,
  'id' | 'number' | 'status' | 'issueDate' | 'currency' | 'total' | 'createdAt'
> & { customerName: string; firstItem: string | null };

/** The Paid receipts of one currency. */
export interface Takings {
  currency: string;
  count: number;
  /** In hundredths. */
  total: bigint;
}

/** `shared` is a number that no receipt has now, but that left the phone on a Draft. */
export type NumberUse = 'free' | 'taken' | 'shared';

/** The receipt after which the next page starts. */
export type ListPosition = Pick<Receipt, 'issueDate' | 'createdAt' | 'id'>;

export interface ReceiptWithHistory extends ReceiptWithLines {
  history: StatusEvent[];
}

export interface ItemSuggestion {
  description: string;
  /** Null if the item was never sold in the currency asked for. */
  unitPrice: Hundredths | null;
  untaxed: boolean;
}

export interface CustomerSuggestion {
  customerId: string | null;
  details: CustomerDetails;
  /** Tells this customer from another of the same name. */
  hint?: string;
}

/** The Draft that was in the editor when the app was killed. */
export type UnsavedWork = Pick<Receipt, 'id' | 'number'>;

export type TemplateContent = Omit<Template, 'builtIn' | 'archived'>;

export type SettingsChange = Partial<Omit<Settings, 'isPro' | 'schemaVersion'>>;

/** Every method is one transaction, and rejects with an `AppError`. */
export interface Store extends BulkStore {
  getSettings(): Promise<Settings>;
  updateSettings(change: SettingsChange): Promise<void>;
  setPro(isPro: boolean): Promise<void>;
  /** The number that New would give under this numbering, skipping any in use. */
  peekNumber(numbering: Numbering): Promise<string>;

  /** Makes a Draft that stays provisional until it is first saved. */
  createDraft(): Promise<string>;
  /** Makes a provisional copy, with a saved customer's current details and no payment details. */
  duplicate(id: string): Promise<string>;
  /** Saves the Draft, then makes each change of status in turn. */
  saveDraft(
    id: string,
    content: ReceiptContent,
    transitions?: readonly StatusTransition[],
  ): Promise<void>;
  /** Changes a Draft's template, and nothing else. */
  chooseTemplate(id: string, templateId: string): Promise<void>;
  changeStatus(id: string, to: StatusTransition): Promise<void>;
  deleteDraft(id: string): Promise<void>;
  /** Keeps a Draft's number from being generated again, even if the Draft is renamed or deleted. */
  retireNumber(number: string): Promise<void>;

  /** Keeps what is typed in the editor, or forgets it if `form` is null. */
  saveRecovery(id: string, form: string | null): Promise<void>;
  getRecovery(id: string): Promise<string | null>;
  /** Forgets unsaved work. A provisional Draft goes too, and gives its number back. */
  abandonEdit(id: string): Promise<void>;
  /** For launch: removes provisional Drafts in which nothing was typed, and finds one that has work. */
  findUnsavedWork(): Promise<UnsavedWork | null>;

  getReceipt(id: string): Promise<ReceiptWithHistory | null>;
  listReceipts(
    filter: ReceiptFilter,
    limit: number,
    after?: ListPosition,
  ): Promise<ReceiptSummary[]>;
  /** The same page of receipts, whole. */
  readReceipts(
    filter: ReceiptFilter,
    limit: number,
    after?: ListPosition,
  ): Promise<ReceiptWithHistory[]>;
  countReceipts(filter: ReceiptFilter): Promise<number>;
  /** One entry for each currency, the most used first. */
  getTakings(filter: ReceiptFilter): Promise<Takings[]>;
  /** The free plan's places in use. Null with Pro, and before the first receipt. */
  countAllowanceUsed(): Promise<number | null>;
  /** A Draft's own number is free to it. */
  findNumberUse(number: string, draftId: string): Promise<NumberUse>;

  /** Items that match the text or, for no text, those most sold. */
  suggestItems(text: string, currency: string): Promise<ItemSuggestion[]>;
  suggestCustomers(text: string): Promise<CustomerSuggestion[]>;
  listRecentCurrencies(): Promise<string[]>;
  listUsedPaymentMethods(): Promise<string[]>;

  listCustomers(query: string): Promise<Customer[]>;
  /** Those whose name is this one, but for case and spacing. */
  findCustomersByName(name: string): Promise<Customer[]>;
  saveCustomer(id: string, details: CustomerDetails): Promise<void>;
  deleteCustomer(id: string): Promise<void>;

  /** Leaves out those that were deleted. */
  listTemplates(): Promise<Template[]>;
  /** Refuses a name that another template has. With `useNext`, the next new receipt takes it. */
  saveTemplate(template: TemplateContent, useNext?: boolean): Promise<void>;
  /** Rejects as `deleteTemplate` would, so that the user is told before being asked. */
  checkTemplateDeletion(id: string): Promise<void>;
  /** Refuses while a Draft uses it. Other receipts have their own copy. */
  deleteTemplate(id: string): Promise<void>;
  listLogosInUse(): Promise<string[]>;

  listViews(): Promise<SavedView[]>;
  /** Refuses a name that another view has, unless told to replace that view. */
  saveView(name: string, filter: ReceiptFilter, replace?: boolean): Promise<void>;
  deleteView(id: string): Promise<void>;
}
