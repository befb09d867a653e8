export interface Palette {
  background: string;
  surface: string;
  /** Icon tiles, and chips that are not chosen. */
  surfaceVariant: string;
  border: string;
  /** The outline of an input, which has to stand out more than a hairline. */
  outline: string;
  text: string;
  textMuted: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  warningContainer: string;
  onWarningContainer: string;
  error: string;
  errorContainer: string;
  header: string;
  onHeader: string;
  /** Buttons in the header. */
  headerAction: string;
}

const light: Palette = {
  background: '#FBFAF6',
  surface: '#FFFFFF',
  surfaceVariant: '#EFF5EF',
  border: '#DDE3DC',
  outline: '#8A948B',
  text: '#1B1C1A',
  textMuted: '#5A615B',
  primary: '#006C4C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D7F6E4',
  onPrimaryContainer: '#00513A',
  warningContainer: '#FFF0E2',
  onWarningContainer: '#A04200',
  error: '#BA1A1A',
  errorContainer: '#FFEDEA',
  header: '#006C4C',
  onHeader: '#FFFFFF',
  headerAction: '#FFFFFF',
};

const dark: Palette = {
  background: '#0F1512',
  surface: '#18201C',
  surfaceVariant: '#24322B',
  border: '#38433C',
  outline: '#6F7C73',
  text: '#E2E8E2',
  textMuted: '#A9B3AB',
  primary: '#73DDA9',
  onPrimary: '#003824',
  primaryContainer: '#064E38',
  onPrimaryContainer: '#B4F2D2',
  warningContainer: '#4A2507',
  onWarningContainer: '#FFB77C',
  error: '#FFB4AB',
  errorContainer: '#4B1A17',
  header: '#12291F',
  onHeader: '#E2E8E2',
  headerAction: '#73DDA9',
};

/** iOS has grouped grey and a plain header. */
const toGrouped = (base: Palette, page: string, card: string, hairline: string): Palette => ({
  ...base,
  background: page,
  surface: card,
  border: hairline,
  header: page,
  onHeader: base.text,
  headerAction: base.primary,
});

export const PALETTES = {
  material: { light, dark },
  ios: {
    light: toGrouped(light, '#F2F2F7', '#FFFFFF', '#D1D1D6'),
    dark: toGrouped(dark, '#000000', '#1C1C1E', '#38383A'),
  },
};
