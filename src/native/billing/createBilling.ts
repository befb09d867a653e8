import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Billing } from '../../domain/billing';
import { platformModule } from '../platformModule';
import { createSandboxBilling } from './sandboxBilling';
import { createStoreBilling } from './storeBilling';

/** A phone's release build never gets the stand-in, which would give Pro away. */
export const createBilling = (): Billing =>
  Platform.OS === 'web' || (__DEV__ && !platformModule)
    ? createSandboxBilling(AsyncStorage)
    : createStoreBilling(platformModule);
