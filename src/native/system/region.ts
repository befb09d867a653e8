import { getLocales } from 'expo-localization';
import type { Region } from '../../i18n/region';

export const getRegion = (): Region => getLocales()[0];
