import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { space } from '../../design/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Button';

interface SwitchRowProps {
  label: string;
  /** What a screen reader says, where the label alone is not enough. */
  accessibilityLabel?: string;
  testID: string;
  value: boolean;
  onChange(value: boolean): void;
}

// Keeps a browser's Tab key off the switch inside.
const INERT = Platform.select({ web: { inert: true } });

/** The whole row is the control, because the switch alone is too small for a thumb. */
export const SwitchRow = ({
  label,
  accessibilityLabel,
  testID,
  value,
  onChange,
}: SwitchRowProps) => (
  <Touchable
    role="switch"
    label={accessibilityLabel ?? label}
    testID={testID}
    aria-checked={value}
    style={styles.row}
    onPress={() => onChange(!value)}
  >
    <View {...INERT} aria-hidden style={styles.switch}>
      <Switch value={value} />
    </View>
    <AppText kind="label" style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
  switch: { pointerEvents: 'none' },
  label: { flexShrink: 1 },
});
