// Writes src/i18n/print/dates.ts from date-fns's locales. The locales themselves, with `format`,
// would add over 120 kB to the app for twelve month names each.
import { format } from 'date-fns/format';
import { LANGUAGES } from '../src/domain/languages.ts';
import { writeSource } from './writeSource.mjs';

async function listPatterns(language) {
  const { default: locale } = await import(`date-fns/locale/${language}`);
  return Array.from({ length: 12 }, (_, month) =>
    format(new Date(2345, month, 17), 'PPP', { locale })
      .replace('17', '%d')
      .replace('2345', '%y'),
  );
}

const patterns = {};
for (const language of LANGUAGES) {
  if (language !== 'en') patterns[language] = (await listPatterns(language)).join('|');
}

await writeSource(
  'src/i18n/print/dates.ts',
  `// Made by scripts/print-dates.mjs from date-fns's locales. Do not edit.
import type { Language } from '../../domain/languages';

/** A date in each of the twelve months. English is left out, because it follows the region. */
export const DATE_PATTERNS: Record<Exclude<Language, 'en'>, string> = ${JSON.stringify(patterns)};
`,
);
