export interface Palette {
  page: string;
  card: string;
  /** Icon tiles, and chips that are not chosen. */
  tile: string;
  hairline: string;
  /** The outline of an input, which has to stand out more than a hairline. */
  outline: string;
  text: string;
  soft: string;
  primary: string;
  onPrimary: string;
  mint: string;
  onMint: string;
  peach: string;
  onPeach: string;
  danger: string;
  blush: string;
  header: string;
  onHeader: string;
  /** Buttons in the header. */
  headerAction: string;
}

const light: Palette = {
  page: '#FBFAF6',
  card: '#FFFFFF',
  tile: '#EFF5EF',
  hairline: '#DDE3DC',
  outline: '#8A948B',
  text: '#1B1C1A',
  soft: '#5A615B',
  primary: '#006C4C',
  onPrimary: '#FFFFFF',
  mint: '#D7F6E4',
  onMint: '#00513A',
  peach: '#FFF0E2',
  onPeach: '#A04200',
  danger: '#BA1A1A',
  blush: '#FFEDEA',
  header: '#006C4C',
  onHeader: '#FFFFFF',
  headerAction: '#FFFFFF',
};

const dark: Palette = {
  page: '#0F1512',
  card: '#18201C',
  tile: '#24322B',
  hairline: '#38433C',
  outline: '#6F7C73',
  text: '#E2E8E2',
  soft: '#A9B3AB',
  primary: '#73DDA9',
  onPrimary: '#003824',
  mint: '#064E38',
  onMint: '#B4F2D2',
  peach: '#4A2507',
  onPeach: '#FFB77C',
  danger: '#FFB4AB',
  blush: '#4B1A17',
  header: '#12291F',
  onHeader: '#E2E8E2',
  headerAction: '#73DDA9',
};

/** iOS has grouped grey and a plain header. */
const grouped = (base: Palette, page: string, card: string, hairline: string): Palette => ({
  ...base,
  page,
  card,
  hairline,
  header: page,
  onHeader: base.text,
  headerAction: base.primary,
});

export const PALETTES = {
  material: { light, dark },
  ios: {
    light: grouped(light, '#F2F2F7', '#FFFFFF', '#D1D1D6'),
    dark: grouped(dark, '#000000', '#1C1C1E', '#38383A'),
  },
};
