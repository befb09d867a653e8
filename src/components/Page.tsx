import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../design/theme';
import { COLUMN_WIDTH, space } from '../design/tokens';
import { FormScrollView } from './forms/FormScrollView';
import { useKeyboardOpen } from './forms/keyboard';

/** A screen's body, clear of the keyboard and of a notch at the side. */
export function Screen({ children }: { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return (
    // Android needs this too, because edge to edge it no longer resizes for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useContext(HeaderHeightContext) ?? 0}
      style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface PageProps {
  /** Has room for two columns. */
  wide?: boolean;
  /** Stays in view under what scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that scrolls. */
export function Page({ wide, footer, children }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  const content = [pageStyles.column, styles.content, wide && styles.wide];
  return (
    <Screen>
      <FormScrollView
        style={styles.fill}
        contentStyle={[content, { paddingBottom: space.xl + bottom }]}
      >
        {children}
      </FormScrollView>
      {footer}
    </Screen>
  );
}

/** A bar at the bottom of a screen, above the home bar or the keyboard. */
export function BottomBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const inset = useKeyboardOpen() ? 0 : bottom;
  return (
    <View style={[useBarStyles().bar, { paddingBottom: Math.max(inset, space.xs) }]}>
      <View style={[pageStyles.column, styles.barContent]}>{children}</View>
    </View>
  );
}

const useBarStyles = createThemedStyles((palette) => ({
  bar: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));

export const pageStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.md },
  wide: { maxWidth: 1080 },
  barContent: { gap: space.xs },
});
