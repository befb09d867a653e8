import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../context/services';

const DOUBLE_TAP_MS = 400;

type BlockTaps = (onPress: () => void) => () => void;

const TapGuardContext = createContext<BlockTaps | null>(null);

/** Wraps the handler of a tap that moves things, so that a double tap can't hit what arrives under the thumb. */
export const useBlockTaps = (): BlockTaps => useRequiredContext(TapGuardContext);

/** Takes all taps for a moment when it appears, and after each handler of `useBlockTaps`. */
export function TapGuard({ children }: { children: ReactNode }) {
  const [isBlocking, setBlocking] = useState(true);

  useEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  const blockTaps = useCallback<BlockTaps>(
    (onPress) => () => {
      setBlocking(true);
      onPress();
    },
    [],
  );

  return (
    <TapGuardContext value={blockTaps}>
      <View style={styles.fill}>
        {children}
        {isBlocking && (
          <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
