import { StyleSheet, View } from 'react-native';
import type { DayInputProps } from './dayInputProps';

export function DayInput({ value, label, testID, style, textStyle, onChange }: DayInputProps) {
  const { color, fontSize } = StyleSheet.flatten(textStyle) ?? {};
  return (
    <View style={style}>
      <input
        type="date"
        max="2999-12-31"
        aria-label={label}
        data-testid={testID}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          flex: 1,
          alignSelf: 'stretch',
          width: '100%',
          padding: 0,
          border: 0,
          background: 'none',
          fontFamily: 'system-ui, sans-serif',
          fontSize,
          color: String(color),
        }}
      />
    </View>
  );
}
