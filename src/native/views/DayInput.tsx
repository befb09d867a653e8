import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';
import { isDay, toDay, toLocalNoon } from '../../domain/day';
import type { DayInputProps } from './dayInputProps';

/** Opens a dialog on Android, and a calendar in place on iOS. */
export function DayInput({ value, shown, label, testID, onChange, ...look }: DayInputProps) {
  const [openAt, setOpenAt] = useState<Date | null>(null);

  const toggle = () => {
    Keyboard.dismiss();
    // iOS reports no tap on the day that is already marked, so an empty field takes today at once.
    if (!value && Platform.OS === 'ios') onChange(toDay(new Date()));
    setOpenAt(openAt ? null : isDay(value) ? toLocalNoon(value) : new Date());
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${shown}`}
        testID={testID}
        style={({ pressed }) => [look.style, pressed && { opacity: 0.6 }]}
        onPress={toggle}
      >
        <Text style={look.textStyle}>{shown}</Text>
      </Pressable>
      {openAt && (
        <DateTimePicker
          testID={`${testID}-picker`}
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={openAt}
          onDismiss={() => setOpenAt(null)}
          onValueChange={(_, instant) => {
            // On iOS, turning the month and year wheels is a change too, so the calendar stays.
            setOpenAt(Platform.OS === 'ios' ? instant : null);
            onChange(toDay(instant));
          }}
        />
      )}
    </>
  );
}
