import { useImperativeHandle, useRef, useState, type ComponentProps, type Ref } from 'react';
import { Platform, TextInput, View } from 'react-native';
import type {
  StyleProp,
  TextInputInstance,
  TextInputProps,
  TextStyle,
  ViewStyle,
} from 'react-native';
import { createThemedStyles, usePalette } from '../../design/theme';
import { MIN_TOUCH_SIZE, radius, space } from '../../design/tokens';
import { AppText } from '../AppText';
import { FieldLabel } from '../Chips';

const IS_WEB = Platform.OS === 'web';

const KEYPADS = {
  decimal: { inputMode: 'decimal', autoCorrect: false },
  whole: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose meaning is plain from its place. A screen reader still says the label. */
  hideLabel?: boolean;
  testID: string;
  error?: string;
  /** Marks the field without a message, for one that is shown elsewhere. */
  invalid?: boolean;
  hint?: string;
  /** A unit, shown inside the field. */
  suffix?: string;
  keypad?: keyof typeof KEYPADS;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputInstance>;
  /** For a short figure between two buttons. */
  centered?: boolean;
}

interface FieldMessageProps {
  testID: string;
  text: string | undefined;
  /** For what the user is still in the middle of typing. */
  muted?: boolean;
}

export const FieldMessage = ({ testID, text, muted }: FieldMessageProps) =>
  text ? (
    <AppText
      kind="caption"
      color={muted ? 'textMuted' : 'error'}
      role="alert"
      testID={`${testID}-error`}
    >
      {text}
    </AppText>
  ) : null;

// Not Paper's TextInput, which takes about a quarter longer for each key.
// No field has a maxLength: text past a limit gets a message, and is never cut.
export function TextField(props: TextFieldProps) {
  const { label, hideLabel, error, invalid, hint, suffix, keypad, style, centered, ...given } =
    props;
  const styles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const ref = useRef<TextInputInstance>(null);
  useImperativeHandle(given.ref, () => ref.current as TextInputInstance, []);
  const selectsAll = given.selectTextOnFocus ?? (keypad === 'decimal' || keypad === 'whole');
  const isInvalid = invalid ?? Boolean(error);

  const input: ComponentProps<typeof TextInput> = {
    'aria-label': label,
    autoComplete: 'off',
    placeholderTextColor: palette.textMuted,
    ...(IS_WEB && { 'aria-invalid': isInvalid, numberOfLines: 1 }),
    ...(keypad && KEYPADS[keypad]),
    ...given,
    // Android's selects again at the next layout, and the web's a moment late. Either swallows a key.
    selectTextOnFocus: selectsAll && Platform.OS === 'ios',
    style: [styles.text, styles.input, given.multiline && styles.tall, centered && styles.centered],
    onFocus(event) {
      if (selectsAll && IS_WEB) (event.target as unknown as HTMLInputElement).select();
      if (selectsAll && Platform.OS === 'android')
        ref.current?.setSelection(0, given.value?.length ?? 0);
      setFocused(true);
      given.onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      given.onBlur?.(event);
    },
  };

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <FieldLabel align={centered ? 'center' : undefined}>{label}</FieldLabel>}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        <TextInput {...input} ref={ref} />
        {suffix ? (
          <AppText kind="label" color="textMuted" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
      </View>
      <FieldMessage testID={given.testID} text={error} />
      {hint && !error ? (
        <AppText kind="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

// A text area grows with its text on phones. A browser's has to be told to.
const GROWS = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

export const useFieldStyles = createThemedStyles((palette) => ({
  field: { gap: space.xxs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
  text: { fontSize: 16, color: palette.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE - 2,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { paddingTop: 13, paddingBottom: 13, maxHeight: 180, ...GROWS },
  centered: { paddingHorizontal: space.xxs, textAlign: 'center' },
  suffix: { paddingRight: space.sm },
  inset: { paddingHorizontal: space.sm },
}));
