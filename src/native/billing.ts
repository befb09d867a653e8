import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Billing } from '../domain/billing';
import { platformModule } from './platformModule';
import { sandboxBilling } from './sandboxBilling';
import { storeBilling } from './storeBilling';

/** A phone's release build never gets the stand-in, which would give Pro away. */
export const deviceBilling = (): Billing =>
  Platform.OS === 'web' || (__DEV__ && !platformModule)
    ? sandboxBilling(AsyncStorage)
    : storeBilling(platformModule);
