/** The least contrast that WCAG allows for ordinary text. */
const MIN_CONTRAST = 4.5;

const parseChannels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function getLuminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(hex).map((value) => {
    const share = value / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(a: string, b: string): number {
  const ratio = (getLuminance(a) + 0.05) / (getLuminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Moves each channel a share of the way to a grey level: 0 for black, 255 for white. */
export function blend(hex: string, level: number, share: number): string {
  const moved = parseChannels(hex).map((value) => Math.round(value + (level - value) * share));
  return `#${moved.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export const pickTextColor = (ground: string): string =>
  getContrastRatio('#FFFFFF', ground) >= MIN_CONTRAST ? '#FFFFFF' : '#000000';

/** The colour, darkened until it can be read on a light ground. */
export function darkenUntilReadable(ground: string, color: string): string {
  let ink = color;
  while (getContrastRatio(ink, ground) < MIN_CONTRAST) ink = blend(ink, 0, 0.1);
  return ink;
}
