import { blend, darkenUntilReadable, pickTextColor } from '../../domain/contrast';
import { figure, image, MUTED_COLOR, placed, row, stack, text, TEXT_COLOR } from './boxes';
import type { Cell, Frame, MaybePart, Part, TextStyle } from './boxes';
import type { Fact, PageText } from './pageText';
import { textWidth } from './wrapping';

/** What a layout is given. */
export interface LayoutInput {
  words: PageText;
  accent: Palette;
  logoUri: string | null;
  isRoll: boolean;
}

/** What a layout gives back. */
export interface LayoutParts {
  /** The body text's size, which the notes and footer follow. */
  size: number;
  opening: MaybePart[];
  columnHeads: Part;
  rows: Part[];
  totals: Part;
}

export interface Palette {
  solid: string;
  onSolid: string;
  tint: string;
  /** The accent as text or a rule, readable on white and on the tint. */
  ink: string;
}

export function createPalette(solid: string): Palette {
  const tint = blend(solid, 255, 0.91);
  return { solid, onSolid: pickTextColor(solid), tint, ink: darkenUntilReadable(tint, solid) };
}

type Align = NonNullable<TextStyle['align']>;

export const caption = (label: string, size: number, align?: Align): Part =>
  text(label, { size: size - 1.5, bold: true, color: MUTED_COLOR, align });

export const details = (lines: string[], size: number, align?: Align): MaybePart =>
  lines.length > 0 && text(lines.join('\n'), { size, color: MUTED_COLOR, align });

export const logo = ({ logoUri, words }: LayoutInput, side: number): MaybePart =>
  logoUri && image(logoUri, words.labels.logo, side);

export function addressBlock(
  label: string,
  name: string,
  lines: string[],
  size: number,
): MaybePart {
  if (!name && lines.length === 0) return null;
  const nameLine = name && text(name, { size: size + 1, bold: true });
  return stack([caption(label, size), nameLine, details(lines, size)], { gap: 1.5 });
}

export const customer = (words: PageText, size: number): MaybePart =>
  addressBlock(words.labels.customer, words.customerName, words.customerDetails, size);

/** A label above its value. */
export const factBlock = ({ label, value }: Fact, size: number): Part =>
  stack([caption(label, size), text(value, { size })], { gap: 1.5 });

/** Labels on the left, and their values on the right. */
export const factList = (facts: Fact[], size: number): Part =>
  stack(
    facts.map(({ label, value }) =>
      row([
        [text(label, { size, color: MUTED_COLOR }), textWidth(`${label}  `, { size })],
        [text(value, { size, align: 'right' })],
      ]),
    ),
    { gap: size / 4 },
  );

/** A label and a figure on one line. */
export const sumLine = ({ label, value }: Fact, style: TextStyle, frame?: Frame): Part =>
  row(
    [
      [figure(label, style), textWidth(`${label} `, style)],
      [figure(value, { ...style, align: 'right' })],
    ],
    frame,
  );

export const totalFact = (words: PageText): Fact => ({
  label: words.labels.total,
  value: words.total,
});

/** Black, and told by its shape and word, so that it survives a black-and-white printer. */
export function stamp({ stamp: mark }: PageText, size: number): Cell {
  if (!mark) return [null];
  const style: TextStyle = { size, bold: true, align: 'center' };
  const part = stack(
    [figure(mark.word, { ...style, color: mark.isWarning ? '#FFFFFF' : TEXT_COLOR })],
    {
      pad: [size / 5, 0, size / 5],
      around: [1.5, TEXT_COLOR],
      fill: mark.isWarning ? TEXT_COLOR : undefined,
      radius: 3,
    },
  );
  return [part, textWidth(mark.word, style) + size * 1.8];
}

export function placedStamp(words: PageText, size: number, side: Align): MaybePart {
  const [part, width = 0] = stamp(words, size);
  return part && placed(part, width, side);
}

/** The title, with the stamp at the right. */
export const titleRow = (words: PageText, size: number, frame: Frame): Part =>
  row([[text(words.title, { size, bold: true })], stamp(words, size - 2)], {
    ...frame,
    gap: 8,
    css: 'align-items:center',
  });

export interface TableStyle {
  size: number;
  headColor: string;
  headFrame: Frame;
  rowFrame(index: number): Frame;
  quantityFirst?: boolean;
}

type Line = PageText['lines'][number];

/** The column heads and the rows. On the roll, a row's figures stand under its description. */
export function itemTable(
  { words, isRoll }: LayoutInput,
  { size, headColor, headFrame, rowFrame, quantityFirst }: TableStyle,
): Pick<LayoutParts, 'columnHeads' | 'rows'> {
  const { labels, lines } = words;
  const headStyle: TextStyle = { size: size - 1, bold: true, color: headColor };
  const right = (content: string, style: TextStyle) =>
    figure(content, { ...style, align: 'right' });

  // A column is as wide as its longest figure, and the description has the rest.
  const measureColumn = (column: keyof Line) =>
    Math.max(
      textWidth(labels[column], headStyle),
      ...lines.map((line) => textWidth(line[column], { size })),
    );
  const widths = {
    quantity: measureColumn('quantity'),
    unitPrice: measureColumn('unitPrice'),
    amount: measureColumn('amount'),
  };

  function across(line: Line, style: TextStyle, frame: Frame): Part {
    const cell = (column: keyof typeof widths): Cell => [
      right(line[column], style),
      widths[column],
    ];
    const first: Cell[] = [[text(line.description, style)], cell('quantity')];
    if (quantityFirst) first.reverse();
    const cells = isRoll ? first.filter(([, width]) => !width) : [...first, cell('unitPrice')];
    return row([...cells, cell('amount')], { ...frame, gap: size * 2 });
  }

  function twoDeck(line: Line, frame: Frame): Part {
    const times = figure(`${line.quantity} × ${line.unitPrice}`, { size, color: MUTED_COLOR });
    const figures = row([[times], [right(line.amount, { size }), widths.amount]], { gap: 4 });
    return stack([text(line.description, { size }), figures], frame);
  }

  return {
    columnHeads: across(labels, headStyle, headFrame),
    rows: lines.map((line, index) =>
      isRoll ? twoDeck(line, rowFrame(index)) : across(line, { size }, rowFrame(index)),
    ),
  };
}
