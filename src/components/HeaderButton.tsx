import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useStackNavigation } from '../context/routes';
import { space } from '../design/tokens';
import { Button } from './Button';

type HeaderButtonProps = Pick<
  ComponentProps<typeof Button>,
  'label' | 'testID' | 'onPress' | 'disabled' | 'busy' | 'locked'
>;

/** Puts a button at the right of the screen's header, and draws nothing where it stands. */
export function HeaderButton({ onPress, ...button }: HeaderButtonProps) {
  const stack = useStackNavigation();
  const { label, testID, disabled, busy, locked } = button;
  const press = useRef(onPress);

  useLayoutEffect(() => {
    press.current = onPress;
  });

  // Setting options redraws the whole navigator, so a new handler alone must not cause it.
  useLayoutEffect(() => {
    stack.setOptions({
      headerRight: () => (
        <Button
          {...{ label, testID, disabled, busy, locked }}
          kind="header"
          style={styles.button}
          onPress={() => press.current()}
        />
      ),
    });
    return () => stack.setOptions({ headerRight: undefined });
  }, [stack, label, testID, disabled, busy, locked]);

  return null;
}

const styles = StyleSheet.create({
  button: { marginRight: Platform.OS === 'web' ? space.xxs : 0 },
});
