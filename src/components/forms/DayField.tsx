import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { isDay, type Day } from '../../domain/day';
import { t } from '../../i18n';
import { DayInput } from '../../native/views/DayInput';
import { AppText } from '../AppText';
import { FieldLabel } from '../Chips';
import { FieldMessage, useFieldStyles } from './TextField';

interface DayFieldProps {
  label: string;
  testID: string;
  value: Day;
  onChange(day: Day): void;
  error?: string;
}

/** Made to share a wrapping row with another field. */
export function DayField({ error, ...input }: DayFieldProps) {
  const { formats } = useServices();
  const styles = useFieldStyles();
  const { label, value, testID } = input;
  const inWords = isDay(value) ? formats.day(value) : null;
  return (
    <View style={[styles.field, sizing.day]}>
      <FieldLabel>{label}</FieldLabel>
      <DayInput
        {...input}
        shown={inWords ?? t('common.any')}
        style={[styles.box, styles.inset, Boolean(error) && styles.invalid]}
        textStyle={styles.text}
      />
      {Platform.OS === 'web' && inWords && (
        // A browser shows digits only, in which day and month can be confused.
        <AppText kind="caption" color="textMuted">
          {inWords}
        </AppText>
      )}
      <FieldMessage testID={testID} text={error} />
    </View>
  );
}

const sizing = StyleSheet.create({
  // The calendar of iOS opens in place, and needs the whole width.
  day: { flexGrow: 1, flexBasis: Platform.OS === 'ios' ? '100%' : 160 },
});
