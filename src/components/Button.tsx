import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import type { Palette } from '../design/palettes';
import { usePalette } from '../design/theme';
import { radius, space, TOUCH } from '../design/tokens';
import { t } from '../i18n';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** Needs Pro, and says so. */
  locked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped. */
export const Tap = ({ label, locked, style, onPress, ...rest }: TapProps) => (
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

type Ink = keyof Palette;

const KINDS = {
  filled: { ink: 'onPrimary', ground: 'primary' },
  tonal: { ink: 'onMint', ground: 'mint' },
  plain: { ink: 'primary' },
  header: { ink: 'headerAction' },
  danger: { ink: 'danger', ground: 'blush' },
} satisfies Record<string, { ink: Ink; ground?: Ink }>;

interface ButtonProps extends TapProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
}

// Not Paper's Button, whose label is cut off at large text sizes.
export function Button({ kind = 'filled', icon, busy, grow, style, ...rest }: ButtonProps) {
  const palette = usePalette();
  const { ink, ground }: { ink: Ink; ground?: Ink } = KINDS[kind];
  const shown = rest.locked ? 'lock' : icon;
  return (
    <Tap
      {...rest}
      aria-busy={busy}
      style={[
        styles.button,
        ground && { backgroundColor: palette[ground] },
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator size={18} color={palette[ink]} aria-label={t('common.working')} />
      ) : (
        shown && <Icon name={shown} color={ink} size={18} />
      )}
      <Txt kind="strong" color={ink} align="center" style={styles.text}>
        {rest.label}
      </Txt>
    </Tap>
  );
}

export function IconButton({
  icon,
  color = 'soft',
  style,
  ...rest
}: TapProps & { icon: IconName; color?: Ink }) {
  return (
    <Tap {...rest} style={[styles.square, style]}>
      <Icon name={icon} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  tap: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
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
  square: { alignItems: 'center', borderRadius: radius.control },
});
