import { PAGE_SIZES } from '../../src/documents/pdf/renderReceipt';

/** A page's foot is its last line, if it has one. */
const findLastBaseline = (pieces, above = Infinity) =>
  Math.max(...pieces.map(({ baseline }) => baseline).filter((baseline) => baseline < above));

/** For each sheet but the last, the share of the height between its margins that is in use. */
export const measureFills = ({ pages }, paper) =>
  pages.slice(0, -1).map(({ pieces, height }) => {
    const { margin } = PAGE_SIZES[paper];
    const foot = findLastBaseline(pieces);
    return (findLastBaseline(pieces, foot - 5) - margin) / (height - 2 * margin);
  });

/** The share of a roll of one page that lies below its last line, its margin included. */
export const measureBlankEnd = ({ pages: [{ pieces, height }] }) =>
  1 - findLastBaseline(pieces) / height;
