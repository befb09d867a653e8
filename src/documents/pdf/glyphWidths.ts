// Widths in hundredths of an em. Each is the widest among Helvetica, Arial and Roboto, or for other
// scripts among the Noto fonts, because the page is laid out without knowing which one will print.

// prettier-ignore
const ASCII = {
  regular: [
    28, 28, 36, 62, 57, 89, 67, 20, 35, 35, 44, 59, 28, 34, 28, 42, 57, 57, 57, 57, 57, 57, 57, 57,
    57, 57, 28, 28, 59, 59, 59, 56, 102, 67, 67, 73, 73, 67, 62, 78, 73, 28, 56, 67, 56, 88, 73, 78,
    67, 78, 73, 67, 62, 73, 67, 95, 67, 67, 62, 28, 42, 28, 47, 56, 34, 56, 57, 53, 57, 56, 35, 57,
    56, 25, 24, 51, 25, 88, 56, 58, 57, 57, 34, 52, 33, 56, 50, 76, 50, 50, 50, 34, 26, 34, 69,
  ],
  bold: [
    28, 34, 48, 60, 58, 89, 73, 24, 36, 36, 46, 59, 28, 39, 30, 38, 58, 58, 58, 58, 58, 58, 58, 58,
    58, 58, 34, 34, 59, 59, 59, 62, 98, 73, 73, 73, 73, 67, 62, 78, 73, 30, 56, 73, 62, 88, 73, 78,
    67, 78, 73, 67, 62, 73, 67, 95, 67, 67, 62, 34, 43, 34, 59, 56, 34, 56, 62, 56, 62, 56, 36, 62,
    62, 28, 28, 56, 28, 89, 62, 62, 62, 62, 39, 56, 34, 62, 56, 78, 56, 56, 51, 39, 28, 39, 65,
  ],
};

/** The first that matches applies. */
const OTHERS: [RegExp, number][] = [
  [/\t/, 140],
  [/[\u00a0\u202f·’]/, 34],
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/\ufdfd/, 1100],
  [/[\u{12000}-\u{1254f}]/u, 500],
  [/[\u0bca-\u0bcc\u0d4a-\u0d4c\u102a\u2e3a\u2e3b\ua9c1-\ua9c5\ufd50-\ufdff]/, 300],
  [/[\u01c4-\u01cc\u01f1-\u01f3]/, 130],
  [/[æœĳжмфшщыюљњω]/, 100],
  [/[\u0430-\u045f\u03ac-\u03ce\u0590-\u05ffßðøđłıþ−]/, 72],
  [/[\u00a1-\u0513]/, 106],
  [/[\u0e00-\u0e7f]/, 90],
  [/[\u0900-\u09ff\u0606-\u06ff]/, 104],
  [/[\u2e80-\u9fff\uac00-\ud7ff\uff00-\uffef\u2010-\u2027]/, 100],
  [/[\u2000-\u2bff\u{1f000}-\u{1faff}]/u, 150],
];
const ANY_OTHER = 200;
const ACCENTS = /[\u0300-\u036f]/g;

export function glyphWidth(glyph: string, bold: boolean): number {
  const table = bold ? ASCII.bold : ASCII.regular;
  const ascii = table[glyph.charCodeAt(0) - 32];
  if (ascii !== undefined) return ascii;
  const base = glyph.normalize('NFD').replace(ACCENTS, '');
  const unaccented = base.length === 1 ? table[base.charCodeAt(0) - 32] : undefined;
  // An accent can stand out beside a narrow letter, as in í and ď.
  if (unaccented !== undefined) return unaccented + 8;
  return OTHERS.find(([pattern]) => pattern.test(glyph))?.[1] ?? ANY_OTHER;
}
