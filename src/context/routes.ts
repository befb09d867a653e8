import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Customer, ReceiptContent, ReceiptFilter, Template } from '../domain/records';

export type TabRoutes = {
  Receipts: undefined;
  Customers: undefined;
  Templates: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: undefined;
  /** The preview sets `templateId` when a template is chosen there. */
  Editor: { id: string; templateId?: string };
  Detail: { id: string; shareNow?: boolean };
  /** `unsaved` is what an open editor holds. */
  Preview: { id: string; unsaved?: { content: ReceiptContent; editorKey: string } };
  Customer: { customer?: Customer };
  Template: { template?: Template; editNow?: boolean };
  Export: { filter: ReceiptFilter };
  Business: undefined;
  Numbering: undefined;
  Defaults: undefined;
  Wording: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const useStackNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
