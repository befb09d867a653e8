import { glyphWidth } from './glyphWidths';

export interface Font {
  size: number;
  bold?: boolean;
}

const CAUTION = 1.06;
const WORDS = /\n|[^ \n]+ ?| /g;
// Chinese, Japanese, Thai and their neighbours, which may break between most characters.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u2e80-\u9fff\uff00-\uffef]/;
const LONG_LATIN = /[!-~]{6}/;

/** In points, and never less than the real width. */
export function textWidth(text: string, { size, bold = false }: Font): number {
  let width = 0;
  for (const glyph of text) width += glyphWidth(glyph, bold);
  return (width * size * CAUTION) / 100;
}

/** How much of each line a word that is longer than a line is sure to fill. */
function sureFill(word: string): number {
  if (UNSPACED.test(word)) return LONG_LATIN.test(word) ? 0.5 : 0.85;
  // A hyphen or a slash lets the engine break early, at worst halfway.
  return /^[\p{L}\p{N}\p{M}]+ ?$/u.test(word) ? 1 : 0.5;
}

/** The offset at which each line starts. The real text has this many lines or fewer. */
export function lineStarts(text: string, font: Font, width: number): number[] {
  const starts = [0];
  let offset = 0;
  let used = 0;
  const advance = (piece: string, pieceWidth: number, limit: number) => {
    if (used > 0 && pieceWidth > 0 && used + pieceWidth > limit) {
      starts.push(offset);
      used = 0;
    }
    used += pieceWidth;
    offset += piece.length;
  };

  for (const word of text.match(WORDS) ?? []) {
    if (word === '\n') {
      starts.push(++offset);
      used = 0;
      continue;
    }
    const wordWidth = textWidth(word, font);
    if (wordWidth <= width) {
      advance(word, wordWidth, width);
      continue;
    }
    const fill = sureFill(word);
    if (used > 0) used = width;
    for (const glyph of word) advance(glyph, textWidth(glyph, font), width * fill);
    if (fill < 1) used = width;
  }
  return starts;
}
