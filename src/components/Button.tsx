import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import type { Palette } from '../design/palettes';
import { usePalette } from '../design/theme';
import { MIN_TOUCH_SIZE, radius, space } from '../design/tokens';
import { t } from '../i18n';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** Needs Pro, and says so. */
  locked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped. */
export const Touchable = ({ label, locked, style, onPress, ...rest }: TouchableProps) => (
  <Pressable
    role="button"
    aria-label={locked ? t('common.locked', { label }) : label}
    {...rest}
    onPress={() => onPress()}
    style={({ pressed }) => [
      styles.tap,
      style,
      pressed && styles.pressed,
      rest.disabled && styles.off,
    ]}
  />
);

type ColorName = keyof Palette;

const KINDS = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  plain: { foreground: 'primary' },
  header: { foreground: 'headerAction' },
  danger: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background?: ColorName }>;

interface ButtonProps extends TouchableProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
}

// Not Paper's Button, whose label is cut off at large text sizes.
export function Button({ kind = 'filled', icon, busy, grow, style, ...rest }: ButtonProps) {
  const palette = usePalette();
  const { foreground, background }: { foreground: ColorName; background?: ColorName } = KINDS[kind];
  const shown = rest.locked ? 'lock' : icon;
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      style={[
        styles.button,
        background && { backgroundColor: palette[background] },
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator size={18} color={palette[foreground]} aria-label={t('common.working')} />
      ) : (
        shown && <Icon name={shown} color={foreground} size={18} />
      )}
      <AppText kind="strong" color={foreground} align="center" style={styles.text}>
        {rest.label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<TouchableProps, 'label' | 'onPress' | 'testID'> {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps) {
  const { icon, color = 'textMuted', background, label, style, onPress, ...rest } = props;
  const palette = usePalette();
  return (
    <PaperIconButton
      {...rest}
      icon={() => <Icon name={icon} color={color} />}
      accessibilityLabel={label}
      containerColor={background && palette[background]}
      // Paper's own slop would reach into the next button.
      hitSlop={0}
      style={[styles.square, rest.disabled && styles.off, style]}
      onPress={() => onPress()}
    />
  );
}

const styles = StyleSheet.create({
  tap: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  off: { opacity: 0.38 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
  },
  grow: { flexGrow: 1, paddingHorizontal: space.xs },
  text: { flexShrink: 1 },
  square: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    borderRadius: radius.control,
  },
});
