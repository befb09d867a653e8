import mapValues from 'lodash/mapValues';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '../design/palettes';
import { createThemedStyles } from '../design/theme';
import { typeScale } from '../design/tokens';
import { isolateText } from '../i18n/bidi';

export interface AppTextProps extends TextProps {
  kind?: keyof typeof typeScale;
  color?: keyof Palette;
  align?: 'center' | 'right';
  /** Takes the room that is left in a row. */
  fill?: boolean;
}

export function AppText({
  kind = 'body',
  color = 'text',
  align,
  fill,
  style,
  children,
  ...rest
}: AppTextProps) {
  const inks = useTextColors();
  return (
    <Text
      {...rest}
      style={[styles[kind], inks[color], styles[align ?? 'left'], fill && styles.fill, style]}
    >
      {typeof children === 'string' ? isolateText(children) : children}
    </Text>
  );
}

const useTextColors = createThemedStyles((palette) => mapValues(palette, (color) => ({ color })));

const styles = StyleSheet.create({
  ...typeScale,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flex: 1 },
});
