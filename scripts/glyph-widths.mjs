// Writes src/documents/pdf/glyphTable.ts from real fonts.
//
// usage: node scripts/glyph-widths.mjs [FOLDER_OF_FONTS ...]     (default: /usr/share/fonts)
// needs: apt-get install fonts-liberation fonts-roboto-unhinted fonts-noto-core fonts-dejavu-core
import { openSync } from 'fontkit';
import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';
import { globSync } from 'node:fs';
import { writeSource } from './writeSource.mjs';

const TARGET = 'src/documents/pdf/glyphTable.ts';
const FOLDERS = process.argv.length > 2 ? process.argv.slice(2) : ['/usr/share/fonts'];

// Liberation Sans has the widths of Helvetica and Arial, which iOS prints in. Android has Roboto.
const MAIN_FONTS = ['LiberationSans', 'Roboto'];
const SYMBOL_FONTS = ['NotoSans', 'DejaVuSans', 'NotoSansSymbols', 'NotoSansMath'];
const INDIC = 'Devanagari Bengali Gurmukhi Gujarati Oriya Tamil Telugu Kannada Malayalam';
const ARABIC = { from: 0x600, to: 0x6ff, fonts: ['NotoSansArabic', 'NotoNaskhArabic'] };

/** `fonts` print what a main font lacks. A vowel sign is measured on each of the `consonants`. */
const BLOCKS = [
  { from: 0x20, to: 0x52f, fonts: ['NotoSans'] },
  { from: 0x530, to: 0x58f, fonts: ['NotoSansArmenian', 'DejaVuSans'] },
  { from: 0x590, to: 0x5ff, fonts: ['NotoSansHebrew'] },
  ARABIC,
  ...INDIC.split(' ').map((script, index) => {
    const from = 0x900 + index * 0x80;
    const consonants = [from + 0x15, from + 0x39];
    return { from, to: from + 0x7f, fonts: [`NotoSans${script}`], consonants };
  }),
  { from: 0xd80, to: 0xdff, fonts: ['NotoSansSinhala'], consonants: [0xd9a, 0xdc6] },
  { from: 0xe00, to: 0xe7f, fonts: ['NotoSansThai', 'NotoLoopedThai'], consonants: [0xe01, 0xe2e] },
  { from: 0xe80, to: 0xedf, fonts: ['NotoSansLao', 'DejaVuSans'], consonants: [0xe81, 0xeae] },
  { from: 0x1000, to: 0x104f, fonts: ['NotoSansMyanmar'], consonants: [0x1000, 0x1020] },
  { from: 0x10d0, to: 0x10ff, fonts: ['NotoSansGeorgian', 'DejaVuSans'] },
  { from: 0x1200, to: 0x137f, fonts: ['NotoSansEthiopic'] },
  { from: 0x1780, to: 0x17ef, fonts: ['NotoSansKhmer'], consonants: [0x1780, 0x17a2] },
  { from: 0x1e00, to: 0x1eff, fonts: ['NotoSans'] },
  { from: 0x2000, to: 0x221f, fonts: SYMBOL_FONTS },
];

const UNKNOWN = 255;
const JOINER = '\u200d';
const FEATURES = { kern: false, liga: false, clig: false };

function openFont(family, weight) {
  const name =
    family === 'DejaVuSans' && weight === 'Regular' ? family : [family, weight].join('-');
  const [file] = globSync(FOLDERS.map((folder) => `${folder}/**/${name}.ttf`));
  if (file) return openSync(file);
  if (family === 'NotoSansMath' && weight === 'Bold') return openFont(family, 'Regular');
  throw new Error(`${name}.ttf is not in ${FOLDERS.join(' or ')}`);
}

const listCharacters = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, at) => String.fromCodePoint(from + at));
const hasGlyph = (font, character) => font.hasGlyphForCodePoint(character.codePointAt(0));
const measure = (font, text) => font.layout(text, { ...FEATURES }).advanceWidth / font.unitsPerEm;

/** The most that a character can add to a line in this font. */
function measureCharacter(font, character, block, isJoined) {
  if (block === ARABIC) {
    const form = isJoined ? character + JOINER : character;
    return Math.max(measure(font, form), measure(font, JOINER + form));
  }
  if (!/\p{M}/u.test(character)) return measure(font, character);
  const bases = block.consonants ? listCharacters(...block.consonants) : [];
  const added = bases
    .filter((base) => hasGlyph(font, base))
    .map((base) => measure(font, base + character) - measure(font, base));
  return Math.max(0, ...added);
}

function measureBlock(block, weight, isJoined = false) {
  const [main, fallbacks] = [MAIN_FONTS, block.fonts].map((families) =>
    families.map((family) => openFont(family, weight)),
  );
  const widths = listCharacters(block.from, block.to).map((character) => {
    if (/\p{Cf}/u.test(character) && character >= '\u2000') return 0;
    const isInMain = main.every((font) => hasGlyph(font, character));
    const fonts = (isInMain ? main : [...main, ...fallbacks]).filter((font) =>
      hasGlyph(font, character),
    );
    if (fonts.length === 0) return UNKNOWN;
    const ems = fonts.map((font) => measureCharacter(font, character, block, isJoined));
    return Math.min(Math.ceil(100 * Math.max(...ems)), UNKNOWN);
  });
  return Buffer.from(widths).toString('base64');
}

/**
 * How much narrower than its characters each ligature of a script is, if by much. `listLigatures`
 * gives each one with the texts to measure it in, and the least saving among them counts.
 */
function measureLigatures(script, least, listLigatures) {
  const block = BLOCKS.find(({ fonts }) => fonts.includes(`NotoSans${script}`));
  const fonts = ['Regular', 'Bold'].map((weight) => openFont(block.fonts[0], weight));
  const consonants = listCharacters(...block.consonants).filter((it) => hasGlyph(fonts[0], it));
  const measurePart = memoize((font) => memoize((part) => measureCharacter(font, part, block)));
  const measureSaving = (text) =>
    Math.min(...fonts.map((font) => sumBy([...text], measurePart(font)) - measure(font, text)));
  return consonants
    .flatMap((consonant) => listLigatures(consonant, consonants))
    .map(([ligature, texts = [ligature]]) => [ligature, Math.min(...texts.map(measureSaving))])
    .filter(([, ems]) => ems >= least)
    .map(([ligature, ems]) => [ligature, Math.floor(100 * ems)]);
}

// After a virama, these scripts hang a consonant under the one before, unless that is Kannada's ra.
const VIRAMAS = { Telugu: '\u0c4d', Kannada: '\u0ccd', Myanmar: '\u1039', Khmer: '\u17d2' };
const ligatures = Object.fromEntries([
  ...measureLigatures('Tamil', 0.1, (it) =>
    listCharacters(0xbbf, 0xbc2).map((sign) => [it + sign]),
  ),
  ...measureLigatures('Kannada', 0.2, (it) => [...'\u0cbe\u0cbf\u0cc6'].map((sign) => [it + sign])),
  ...measureLigatures('Malayalam', 0.4, (it, all) => all.map((next) => [`${it}\u0d4d${next}`])),
  ...Object.entries(VIRAMAS).flatMap(([script, virama]) =>
    measureLigatures(script, 0.2, (it, all) => [
      [virama + it, all.filter((base) => base !== 'ರ').map((base) => base + virama + it)],
    ]),
  ),
]);

const createEntry = (block, isJoined) =>
  `{ from: 0x${block.from.toString(16)}, regular: '${measureBlock(block, 'Regular', isJoined)}', bold: '${measureBlock(block, 'Bold', isJoined)}' }`;

const source = `// Made by scripts/glyph-widths.mjs. Do not edit.

/** One byte for each character from \`from\` on, in base64: its width in hundredths of an em. */
export interface GlyphBlock { from: number; regular: string; bold: string }

/** Stands for a character that no measured font has, or that is too wide for a byte. */
export const UNKNOWN_WIDTH = ${UNKNOWN};

export const GLYPH_BLOCKS: GlyphBlock[] = [${BLOCKS.map((block) => createEntry(block)).join()}];

/** Arabic letters that have another letter after them. */
export const JOINED_ARABIC: GlyphBlock = ${createEntry(ARABIC, true)};

/** How much narrower than its characters each of these ligatures is. */
// prettier-ignore
export const LIGATURE_SAVINGS: Partial<Record<string, number>> = ${JSON.stringify(ligatures)};
`;
await writeSource(TARGET, source);
