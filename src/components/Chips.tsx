import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { space } from '../design/tokens';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Button';
import { Icon, type IconName } from './Icon';

interface ChipProps extends TouchableProps {
  /** Left out for a chip that acts and isn't a choice, such as a suggestion. */
  selected?: boolean;
  /** Shown in place of what a screen reader says. */
  text?: string;
  note?: string;
  icon?: IconName;
}

// Not Paper's Chip or SegmentedButtons: both cut their labels at large text, and are under 44 high.
/** The touch target is taller than what is drawn, which also spaces wrapped rows. */
export function Chip({ selected, text, note, icon, ...rest }: ChipProps) {
  const styles = useStyles();
  const foreground = selected ? 'onPrimary' : 'text';
  const shown = rest.locked ? 'lock' : icon;
  return (
    <Touchable
      {...rest}
      aria-checked={selected}
      style={[styles.target, text !== undefined && styles.short]}
    >
      <View
        style={[styles.chip, selected === undefined && styles.action, selected && styles.selected]}
      >
        {shown && <Icon name={shown} color={foreground} size={14} />}
        <AppText kind="label" color={foreground} numberOfLines={3} style={styles.text}>
          {text ?? rest.label}
        </AppText>
        {note ? (
          <AppText kind="caption" color="textMuted">
            {note}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

export function ChipRow({ scrolls, children }: { scrolls?: boolean; children: ReactNode }) {
  const styles = useStyles();
  if (!scrolls) return <View style={[styles.row, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
  /** Shown in place of the label, which a screen reader still says. */
  text?: string;
  testID?: string;
  locked?: boolean;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  /** A list lets several be selected. */
  value: Value | readonly Value[] | undefined;
  onSelect(value: NoInfer<Value>): void;
  /** For a row whose meaning is plain from its place. */
  hideLabel?: boolean;
  scrolls?: boolean;
}

export function ChipGroup<Value extends string | null>(props: ChipGroupProps<Value>) {
  const { label, options, value, onSelect, hideLabel, scrolls } = props;
  const several = Array.isArray(value);
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <ChipRow scrolls={scrolls}>
        {options.map(({ value: own, ...option }) => (
          <Chip
            key={own ?? ''}
            {...option}
            role={several ? 'checkbox' : 'radio'}
            selected={several ? value.includes(own) : value === own}
            onPress={() => onSelect(own)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export const FieldLabel = ({ children, align }: { children: string; align?: 'center' }) => (
  <AppText kind="label" color="textMuted" align={align} aria-hidden>
    {children}
  </AppText>
);

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  wrap: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0 },
  target: { maxWidth: '100%', paddingVertical: space.xxs },
  short: { maxWidth: 260 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  action: {
    borderRadius: 19,
    borderColor: palette.surfaceVariant,
    backgroundColor: palette.surfaceVariant,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
  text: { flexShrink: 1 },
}));
