import { useEffect, useState, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type HostInstance } from 'react-native';
import { space } from '../design/tokens';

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
 * Scrolls the focused input into `viewport`. Call it when the viewport's size or the focus changes:
 * a phone, unlike a browser, doesn't do this once the keyboard has shrunk the form.
 */
export function revealFocus(
  viewport: RefObject<HostInstance | null>,
  scrollBy: (distance: number) => void,
): void {
  if (Platform.OS === 'web' || !Keyboard.isVisible()) return;
  const input = TextInput.State.currentlyFocusedInput();
  viewport.current?.measureInWindow((_x, top, _width, height) => {
    input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
      const hidden = inputTop + inputHeight + BELOW - (top + height);
      // The field's top matters most, on a very short screen and for a field above the viewport.
      const distance = inputTop < top ? inputTop - top : Math.min(hidden, inputTop - top);
      if (distance > 0 || inputTop < top) scrollBy(distance);
    });
  });
}
