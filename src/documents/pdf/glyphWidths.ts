import { toByteArray } from 'base64-js';
import memoize from 'lodash/memoize';
import { GLYPH_BLOCKS, JOINED_ARABIC, LIGATURE_SAVINGS, UNKNOWN_WIDTH } from './glyphTable';

export interface Font {
  size: number;
  bold?: boolean;
}

/** Allows for engines' rounding, and for iOS's own fonts, which were not measured. */
const CAUTION = 1.04;
const TABLE_END = 0x2400;

/** Hundredths of an em, for what the table lacks. The first that matches applies. */
const OTHER_WIDTHS: [RegExp, number][] = [
  [/[\u2e80-\u9fff\uac00-\ud7ff\uf900-\ufaff\uff00-\uffef]/, 100],
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/\ufdfd/, 1100],
  [/[\u{12000}-\u{1254f}]/u, 500],
  [/[\u0900-\u109f\u2e3a\u2e3b\ua9c1-\ua9c5\ufd50-\ufdff]/, 300],
  [/[\t\u1100-\u11ff\u1f00-\u2bff\u{1f000}-\u{1faff}]/u, 150],
];
const ANY_OTHER_WIDTH = 200;

const decodeTables = memoize((weight: 'regular' | 'bold') => {
  const plain = new Uint8Array(TABLE_END).fill(UNKNOWN_WIDTH);
  for (const block of GLYPH_BLOCKS) plain.set(toByteArray(block[weight]), block.from);
  return { plain, joined: toByteArray(JOINED_ARABIC[weight]) };
});

/** What the keys of `LIGATURE_SAVINGS` look like. */
const LIGATURES =
  /[க-ஹ][\u0bbf-\u0bc2]|[ಕ-ಹ][\u0cbe\u0cbf\u0cc6]|[ക-ഹ]\u0d4d[ക-ഹ]|(?<!ರ)[\u0c4d\u0ccd\u1039\u17d2][\u0c15-\u17a2]/g;
const JOINING_LETTER = /[\u064b-\u0652]*[\u0622-\u064a\u0671-\u0673\u0679-\u06d3]/y;

function isJoined(text: string, index: number): boolean {
  JOINING_LETTER.lastIndex = index + 1;
  return JOINING_LETTER.test(text);
}

/** In points, and not less than in any font that was measured. */
export function measureText(text: string, { size, bold }: Font): number {
  const { plain, joined } = decodeTables(bold ? 'bold' : 'regular');
  let total = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.codePointAt(index) ?? 0;
    const joinedWidth = code >= JOINED_ARABIC.from ? joined[code - JOINED_ARABIC.from] : undefined;
    const width = joinedWidth !== undefined && isJoined(text, index) ? joinedWidth : plain[code];
    if (width !== undefined && width !== UNKNOWN_WIDTH) {
      total += width;
      continue;
    }
    const character = String.fromCodePoint(code);
    total += OTHER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? ANY_OTHER_WIDTH;
    index += character.length - 1;
  }
  for (const ligature of text.match(LIGATURES) ?? []) total -= LIGATURE_SAVINGS[ligature] ?? 0;
  return (total * size * CAUTION) / 100;
}
