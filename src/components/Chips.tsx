import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../design/theme';
import { space } from '../design/tokens';
import { Tap, type TapProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface ChipProps extends TapProps {
  /** Left out for a chip that acts and isn't a choice, such as a suggestion. */
  chosen?: boolean;
  /** Shown, on one line, in place of what a screen reader says. */
  text?: string;
  note?: string;
  icon?: IconName;
}

/** The touch target is taller than what is drawn, which also spaces wrapped rows. */
export function Chip({ chosen, text, note, icon, ...rest }: ChipProps) {
  const styles = useStyles();
  const ink = chosen ? 'onPrimary' : 'text';
  const shown = rest.locked ? 'lock' : icon;
  return (
    <Tap
      {...rest}
      aria-checked={chosen}
      style={[styles.target, text !== undefined && styles.short]}
    >
      <View style={[styles.chip, chosen === undefined && styles.action, chosen && styles.chosen]}>
        {shown && <Icon name={shown} color={ink} size={14} />}
        <Txt
          kind="label"
          color={ink}
          numberOfLines={text === undefined ? 3 : 1}
          style={styles.text}
        >
          {text ?? rest.label}
        </Txt>
        {note ? (
          <Txt kind="caption" color="soft">
            {note}
          </Txt>
        ) : null}
      </View>
    </Tap>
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

export interface Choice<Value> {
  value: Value;
  label: string;
  testID?: string;
  locked?: boolean;
}

interface ChoicesProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  /** A list lets several be chosen. */
  value: Value | readonly Value[];
  onChoose(value: NoInfer<Value>): void;
  /** For a row whose meaning is plain from its place. */
  hideLabel?: boolean;
  scrolls?: boolean;
}

export function Choices<Value extends string | null>(props: ChoicesProps<Value>) {
  const { label, choices, value, onChoose, hideLabel, scrolls } = props;
  const several = Array.isArray(value);
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <ChipRow scrolls={scrolls}>
        {choices.map(({ value: own, ...choice }) => (
          <Chip
            key={own ?? ''}
            {...choice}
            role={several ? 'checkbox' : 'radio'}
            chosen={several ? value.includes(own) : value === own}
            onPress={() => onChoose(own)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export const FieldLabel = ({ children }: { children: string }) => (
  <Txt kind="label" color="soft" aria-hidden>
    {children}
  </Txt>
);

const useStyles = themedStyles((palette) => ({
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
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  action: { borderRadius: 19, borderColor: palette.tile, backgroundColor: palette.tile },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primary },
  text: { flexShrink: 1 },
}));
