import { toByteArray } from 'base64-js';
import escape from 'lodash/escape';
import { createRigidBox, toEm, type Cell } from './boxes';

export interface PageLogo {
  /** Its width over its height. */
  ratio: number;
  /** The attributes that name it and load it. */
  attributes: string;
}

const WIDE_FROM = 1.6;

export const toPngUri = (png: string): string => `data:image/png;base64,${png}`;

/** A PNG gives its width and height from its 17th byte on. A damaged one counts as square. */
function readRatio(png: string): number {
  if (png.length <= 32) return 1;
  const header = new DataView(toByteArray(png.slice(0, 32)).buffer);
  return Math.max(header.getUint32(16), 1) / Math.max(header.getUint32(20), 1);
}

/** With `sharedIndex`, the picture comes from the rules of `createSharedLogoRules`. */
export function createLogo(png: string, alt: string, sharedIndex?: number): PageLogo {
  const source =
    sharedIndex === undefined ? `src="${escape(toPngUri(png))}"` : `data-logo="${sharedIndex}"`;
  return { ratio: readRatio(png), attributes: `alt="${escape(alt)}" ${source}` };
}

/** Holds each logo's bytes once, however many receipts of a document show it. */
export const createSharedLogoRules = (pngs: string[]): string =>
  pngs
    .map((png, index) => `[data-logo="${index}"]{content:url("${escape(toPngUri(png))}")}`)
    .join('');

/** A wide logo is most likely a wordmark, which needs a line of its own. */
export const isWideLogo = (logo: PageLogo | null): boolean => (logo?.ratio ?? 0) >= WIDE_FROM;

/** A square logo is `side` across. A wider one is wider and lower, so that it weighs as much. */
export function drawLogo(logo: PageLogo | null, side: number, maxWidth: number): Cell {
  if (!logo) return [null];
  const { ratio, attributes } = logo;
  const width = Math.min(side * (ratio > 1 ? ratio ** 0.7 : ratio), maxWidth);
  const height = width / ratio;
  const css = `display:block;width:${toEm(width)};height:${toEm(height)};object-fit:contain`;
  return [() => createRigidBox(height, `<img style="${css}" ${attributes}>`), width];
}
