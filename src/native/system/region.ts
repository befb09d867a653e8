import { getLocales } from 'expo-localization';
import type { Region } from '../../i18n/formats';

export const getRegion = (): Region => getLocales()[0];
