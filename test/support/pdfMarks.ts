import { withPdf } from './pdf';

const IDENTITY = [1, 0, 0, 1, 0, 0];

/** Follows a page's drawing operations, as a PDF reader does. */
function listMarks({ fnArray, argsArray }, { OPS, Util }, pageHeight) {
  const marks = { glyphs: [], shapes: [], images: [] };
  const saved = [];
  let state = { matrix: IDENTITY, fill: '#000000', stroke: '#000000' };
  let [line, cursor] = [IDENTITY, 0];

  const locate = (x, y, matrix = IDENTITY) => {
    const [, , , , left, bottom] = [matrix, [1, 0, 0, 1, x, y]].reduce(
      Util.transform,
      state.matrix,
    );
    return [left, pageHeight - bottom];
  };
  const measureBox = ([x0, y0, x1, y1]) => {
    const [from, to] = [locate(x0, y0), locate(x1, y1)];
    return { width: Math.abs(to[0] - from[0]), height: Math.abs(to[1] - from[1]) };
  };
  const startLine = (matrix) => ([line, cursor] = [matrix, 0]);
  const moveText = (x, y) => startLine(Util.transform(line, [1, 0, 0, 1, x, y]));

  const handlers = {
    [OPS.save]: () => saved.push({ ...state }),
    [OPS.restore]: () => (state = saved.pop()),
    [OPS.transform]: (...matrix) => (state.matrix = Util.transform(state.matrix, matrix)),
    [OPS.setFillRGBColor]: (color) => (state.fill = color),
    [OPS.setStrokeRGBColor]: (color) => (state.stroke = color),
    [OPS.setFont]: (_, size) => (state.size = size),
    [OPS.beginText]: () => startLine(IDENTITY),
    [OPS.setTextMatrix]: (matrix) => startLine([...matrix]),
    [OPS.moveText]: moveText,
    [OPS.setLeadingMoveText]: moveText,
    [OPS.showText](glyphs) {
      for (const glyph of glyphs) {
        const isKern = typeof glyph === 'number';
        const [x, y] = locate(cursor, 0, line);
        if (!isKern)
          marks.glyphs.push({
            text: glyph.unicode,
            x,
            y,
            color: state.fill,
            isMissing: glyph.originalCharCode === 0,
          });
        cursor += ((isKern ? -glyph : glyph.width) * state.size) / 1000;
      }
    },
    [OPS.constructPath](paint, _, box) {
      if (paint === OPS.endPath || !box) return;
      const isFilled = paint !== OPS.stroke && paint !== OPS.closeStroke;
      marks.shapes.push({ ...measureBox(box), color: isFilled ? state.fill : state.stroke });
    },
    [OPS.paintImageXObject]: () => marks.images.push(measureBox([0, 0, 1, 1])),
  };
  fnArray.forEach((operation, at) => handlers[operation]?.(...(argsArray[at] ?? [])));
  return marks;
}

/**
 * Each page's glyphs, shapes and images, where they are drawn. A PDF's extracted text won't do for
 * this, because the reader puts right-to-left text into an order of its own.
 */
export const readMarks = (bytes) =>
  withPdf(bytes, async (pdf, pdfjs) => {
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      pages.push(listMarks(await page.getOperatorList(), pdfjs, page.view[3]));
    }
    return pages;
  });

/** Each line of a page as the eye sees it from left to right, without its spaces. */
export function listVisualLines({ glyphs }) {
  const lines = Map.groupBy(glyphs, ({ y }) => Math.round(y));
  return [...lines.values()].map((line) =>
    line
      .toSorted((a, b) => a.x - b.x)
      .map(({ text }) => text)
      .join('')
      .replace(/[\s\p{Cf}]/gu, ''),
  );
}

const DOTS_PER_POINT = 8 / (72 / 25.4);

/** The first page as a thermal printer has it: rows of dots, eight to a millimetre, true if black. */
export const readDots = (bytes) =>
  withPdf(bytes, async (pdf) => {
    const page = await pdf.getPage(1);
    const viewport = page.getViewport({ scale: DOTS_PER_POINT });
    const [width, height] = [viewport.width, viewport.height].map(Math.floor);
    const { canvas, context } = pdf.canvasFactory.create(width, height);
    await page.render({ canvas, viewport }).promise;
    const { data } = context.getImageData(0, 0, width, height);
    return Array.from({ length: height }, (_, y) =>
      Array.from({ length: width }, (_, x) => data[4 * (y * width + x) + 1] < 128),
    );
  });
