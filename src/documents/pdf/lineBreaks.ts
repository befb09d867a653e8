import { measureText, type Font } from './glyphWidths';

// An engine may break a line in more places than these, which never gives it more lines.

// Chinese and Japanese break between letters, but not before a small kana.
const CJK_BREAK =
  /[ぁ-ゖァ-ヺー一-鿿、。，](?![ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶ])(?=[ぁ-ゖァ-ヺ一-鿿])/;
const WORDS = new RegExp(`\\n|[^ \\n]*?${CJK_BREAK.source}|[^ \\n]+ ?| `, 'g');
/** A letter with its marks, and in Indian scripts with the consonants that a virama ties to it. */
const CLUSTERS =
  /[^](?:[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0ccd\u0d4d\u17d2][\u0915-\u17a2]|\p{M})*/gu;
const LETTERS_ONLY = /^[\p{L}\p{N}\p{M}]+[.,]? ?$/u;
/** Thai, Lao, Burmese and Khmer, whose words an engine finds with a dictionary. */
const UNSPACED = /^[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]+[.,]? ?$/;
const UNSPACED_WORD_EMS = 3;

/** How much of each line is sure to be filled by a word that is longer than a line. */
function getSureWidth(word: string, font: Font, width: number): number {
  if (UNSPACED.test(word)) return width - UNSPACED_WORD_EMS * font.size;
  // A hyphen or a slash lets the engine break early, at worst halfway.
  return LETTERS_ONLY.test(word) ? width : width / 2;
}

/** The offset at which each line starts. The printed text has this many lines or fewer. */
export function findLineStarts(text: string, font: Font, width: number): number[] {
  const starts = [0];
  if (!text.includes('\n') && measureText(text, font) <= width) return starts;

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
    const wordWidth = measureText(word, font);
    if (wordWidth <= width) {
      advance(word, wordWidth, width);
      continue;
    }
    const sure = getSureWidth(word, font, width);
    if (used > 0 && !UNSPACED.test(word)) used = width;
    for (const cluster of word.match(CLUSTERS) ?? []) {
      advance(cluster, measureText(cluster, font), sure);
    }
    used += width - sure;
  }
  return starts;
}
