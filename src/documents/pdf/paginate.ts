import sumBy from 'lodash/sumBy';
import type { Box } from './boxes';

/** A receipt's boxes in reading order. */
export interface Flow {
  opening: Box[];
  columnHeads: Box;
  rows: Box[];
  summary: Box;
  closing: Box[];
  /** Starts every page but the first. */
  runningHead: Box;
}

const sumHeights = (boxes: Box[]): number => sumBy(boxes, (box) => box.height);

/**
 * Deals the boxes onto pages of `capacity` points. WebKit can't do this for us: it neither repeats
 * column heads nor counts pages, and it cuts rows in two.
 */
export function paginate(flow: Flow, capacity: number): Box[][] {
  const { columnHeads, runningHead, rows, summary, closing } = flow;
  let page: Box[] = [];
  const pages = [page];
  let room = capacity;

  const put = (box: Box) => {
    page.push(box);
    room -= box.height;
  };
  const turnPage = () => {
    pages.push((page = []));
    room = capacity;
    put(runningHead);
  };

  /** `reserve` is the height of what has to follow on the same page. */
  function place(whole: Box, heads: Box | null, reserve: number): void {
    for (let box: Box | undefined = whole; box;) {
      const lead = heads && !page.includes(heads) ? [heads] : [];
      const left = room - sumHeights(lead);
      const need: number = box.height + reserve;
      const fitsFreshPage = need <= capacity - runningHead.height - (heads?.height ?? 0);
      const isFresh = page.every((placed) => placed === runningHead);

      let pieces: Box[] | null = need <= left ? [box] : null;
      // Only what is taller than a page is cut, and some of it is kept to stand above the reserve.
      if (!pieces && !fitsFreshPage) pieces = box.cut(Math.min(left, box.height - 1));
      if (!pieces && isFresh) pieces = [box];

      if (pieces) {
        [...lead, ...pieces.slice(0, 1)].forEach(put);
        box = pieces[1];
      }
      if (box) turnPage();
    }
  }

  // Short notes and the footer stay with the totals, so that they don't make a page of their own.
  const ending =
    sumHeights(closing) < capacity / 4 ? sumHeights([summary, ...closing]) : summary.height;

  for (const box of flow.opening) place(box, null, 0);
  rows.forEach((box, index) => place(box, columnHeads, index === rows.length - 1 ? ending : 0));
  for (const box of [summary, ...closing]) place(box, null, 0);
  return pages;
}

/** One page as long as its content or, past the longest page, the fewest equal ones. */
export function paginateRoll(flow: Flow, longest: number): { pages: Box[][]; capacity: number } {
  const fewest = paginate(flow, longest);
  for (let capacity = sumHeights(fewest.flat()) / fewest.length; ; capacity += 40) {
    if (capacity >= longest) return { pages: fewest, capacity: longest };
    const pages = fewest.length === 1 ? fewest : paginate(flow, capacity);
    if (pages.length === fewest.length) return { pages, capacity };
  }
}
