import { Platform, type TextStyle } from 'react-native';

const isIos = Platform.OS === 'ios';

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;
export const radius = { control: isIos ? 10 : 12, card: isIos ? 12 : 16, sheet: 24 } as const;
export const MIN_TOUCH_SIZE = isIos ? 44 : 48;
export const TWO_COLUMNS_FROM = 720;
export const COLUMN_WIDTH = 680;

export const typeScale = {
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  fine: { fontSize: 11, lineHeight: 14 },
  amount: { fontSize: 16, lineHeight: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  total: { fontSize: 26, lineHeight: 32, fontWeight: '700', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;
