import type { RegionDefaults } from '../domain/defaults';
import { currencyField } from '../domain/fields';
import { LANGUAGES } from '../domain/languages';
import type { RegionFormat } from '../domain/records';

/** What the device says of its region. */
export interface Region {
  languageCode: string | null;
  regionCode: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
  currencyCode: string | null;
}

const isInRegions = (codes: string, { regionCode }: Region) =>
  codes.split(' ').includes(regionCode ?? '');

function getRegionFormat(region: Region): RegionFormat {
  // Digits are always Latin, so the Arabic separators give way to the Latin ones.
  const decimalMark = region.decimalSeparator === ',' ? ',' : '.';
  const given = region.digitGroupingSeparator ?? '';
  const usual = decimalMark === ',' ? '.' : ',';
  return {
    decimalMark,
    groupSeparator: /^\s$/.test(given) ? '\u00a0' : given === "'" || given === '’' ? given : usual,
    indianGrouping: isInRegions('IN', region),
    monthFirst: isInRegions('US CA PH PR', region),
  };
}

export function getRegionDefaults(region: Region): RegionDefaults {
  // Android before 15 calls Indonesian "in".
  const code = region.languageCode === 'in' ? 'id' : region.languageCode;
  return {
    currency: currencyField.safeParse(region.currencyCode).data ?? 'USD',
    paper: isInRegions('US CA MX PH CL CO CR GT NI PA PR SV VE BZ', region) ? 'letter' : 'a4',
    language: LANGUAGES.find((language) => language === code) ?? 'en',
    format: getRegionFormat(region),
  };
}
