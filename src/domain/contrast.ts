/** The least contrast that WCAG allows for ordinary text. */
const READABLE = 4.5;

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channels(hex).map((value) => {
    const share = value / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Moves each channel a share of the way to a grey level: 0 for black, 255 for white. */
export function blend(hex: string, level: number, share: number): string {
  const moved = channels(hex).map((value) => Math.round(value + (level - value) * share));
  return `#${moved.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export const inkOn = (ground: string): string =>
  contrast('#FFFFFF', ground) >= READABLE ? '#FFFFFF' : '#000000';

/** The colour, darkened until it can be read on a light ground. */
export function readableOn(ground: string, color: string): string {
  let ink = color;
  while (contrast(ink, ground) < READABLE) ink = blend(ink, 0, 0.1);
  return ink;
}
