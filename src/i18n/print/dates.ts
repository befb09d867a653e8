// Made by scripts/print-dates.mjs from date-fns's locales. Do not edit.
import type { Language } from '../../domain/languages';

/** A date in each of the twelve months. English is left out, because it follows the region. */
export const DATE_PATTERNS: Record<Exclude<Language, 'en'>, string> = {
  de: '%d. Januar %y|%d. Februar %y|%d. März %y|%d. April %y|%d. Mai %y|%d. Juni %y|%d. Juli %y|%d. August %y|%d. September %y|%d. Oktober %y|%d. November %y|%d. Dezember %y',
  fr: '%d janvier %y|%d février %y|%d mars %y|%d avril %y|%d mai %y|%d juin %y|%d juillet %y|%d août %y|%d septembre %y|%d octobre %y|%d novembre %y|%d décembre %y',
  es: '%d de enero de %y|%d de febrero de %y|%d de marzo de %y|%d de abril de %y|%d de mayo de %y|%d de junio de %y|%d de julio de %y|%d de agosto de %y|%d de septiembre de %y|%d de octubre de %y|%d de noviembre de %y|%d de diciembre de %y',
  pt: '%d de janeiro de %y|%d de fevereiro de %y|%d de março de %y|%d de abril de %y|%d de maio de %y|%d de junho de %y|%d de julho de %y|%d de agosto de %y|%d de setembro de %y|%d de outubro de %y|%d de novembro de %y|%d de dezembro de %y',
  it: '%d gennaio %y|%d febbraio %y|%d marzo %y|%d aprile %y|%d maggio %y|%d giugno %y|%d luglio %y|%d agosto %y|%d settembre %y|%d ottobre %y|%d novembre %y|%d dicembre %y',
  nl: '%d januari %y|%d februari %y|%d maart %y|%d april %y|%d mei %y|%d juni %y|%d juli %y|%d augustus %y|%d september %y|%d oktober %y|%d november %y|%d december %y',
  id: '%d Januari %y|%d Februari %y|%d Maret %y|%d April %y|%d Mei %y|%d Juni %y|%d Juli %y|%d Agustus %y|%d September %y|%d Oktober %y|%d November %y|%d Desember %y',
  ja: '%y年1月%d日|%y年2月%d日|%y年3月%d日|%y年4月%d日|%y年5月%d日|%y年6月%d日|%y年7月%d日|%y年8月%d日|%y年9月%d日|%y年10月%d日|%y年11月%d日|%y年12月%d日',
  ar: '%d يناير %y|%d فبراير %y|%d مارس %y|%d أبريل %y|%d مايو %y|%d يونيو %y|%d يوليو %y|%d أغسطس %y|%d سبتمبر %y|%d أكتوبر %y|%d نوفمبر %y|%d ديسمبر %y',
};
