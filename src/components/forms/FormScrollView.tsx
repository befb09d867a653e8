import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Keyboard, Platform, ScrollView, TextInput, View } from 'react-native';
import type { HostInstance, ScrollViewInstance, StyleProp, ViewStyle } from 'react-native';
import { space } from '../../design/tokens';

interface FormScrollViewProps {
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

// Room for a message or suggestions under the field.
const BELOW = 2 * space.xxl;

/**
 * Scrolls, lets a button be tapped with the keyboard up, and keeps the focused field in view. A
 * phone, unlike a browser, doesn't see to that once the keyboard has shrunk the form.
 */
// Not react-native-keyboard-controller, which needs Reanimated, and more bundle than is left.
export function FormScrollView({ style, contentStyle, testID, children }: FormScrollViewProps) {
  const viewport = useRef<HostInstance>(null);
  const scroller = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const hasFocus = useRef(false);
  const wasDragged = useRef(false);

  function revealInput() {
    if (Platform.OS === 'web' || !hasFocus.current) return;
    wasDragged.current = false;
    const input = TextInput.State.currentlyFocusedInput();
    viewport.current?.measureInWindow((_x, top, _width, height) => {
      input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const hidden = Math.max(inputTop + inputHeight + BELOW - (top + height), 0);
        // The field's top matters most, on a very short screen and for a field above the viewport.
        const distance = Math.min(hidden, inputTop - top);
        if (distance !== 0) scroller.current?.scrollTo({ y: offset.current + distance });
      });
    });
  }

  const onKeyboard = useEffectEvent(revealInput);
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => onKeyboard());
    return () => listener.remove();
  }, []);

  return (
    <View
      ref={viewport}
      style={style}
      // A user who has scrolled away from the field stays where they are.
      onLayout={() => !wasDragged.current && revealInput()}
      onFocus={() => {
        hasFocus.current = true;
        revealInput();
      }}
      onBlur={() => (hasFocus.current = false)}
    >
      <ScrollView
        ref={scroller}
        testID={testID}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        onScrollBeginDrag={() => (wasDragged.current = true)}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
    </View>
  );
}
