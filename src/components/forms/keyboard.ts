import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, Platform, TextInput, type HostInstance } from 'react-native';
import { space } from '../../design/tokens';

export function useKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const isIos = Platform.OS === 'ios';
    const listeners = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

// Room for a message or suggestions under the field.
const BELOW = 2 * space.xxl;

/**
 * Gives the props of the view around a scroller, so that the focused input is kept inside it. A
 * phone, unlike a browser, doesn't see to this once the keyboard has shrunk the form.
 */
export function useFocusInView(scrollBy: (distance: number) => void) {
  const viewport = useRef<HostInstance>(null);
  const isTypingHere = useRef(false);

  function reveal() {
    if (Platform.OS === 'web' || !isTypingHere.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    viewport.current?.measureInWindow((_x, top, _width, height) => {
      input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const hidden = Math.max(inputTop + inputHeight + BELOW - (top + height), 0);
        // The field's top matters most, on a very short screen and for a field above the viewport.
        const distance = Math.min(hidden, inputTop - top);
        if (distance !== 0) scrollBy(distance);
      });
    });
  }

  const onKeyboard = useEffectEvent(reveal);
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => onKeyboard());
    return () => listener.remove();
  }, []);

  return {
    ref: viewport,
    onLayout: reveal,
    onFocus() {
      isTypingHere.current = true;
      reveal();
    },
    onBlur() {
      isTypingHere.current = false;
    },
  };
}
