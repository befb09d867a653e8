import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useRequiredContext } from '../context/services';

export const DOUBLE_TAP_MS = 400;
/** How far from the first tap the second can land. */
const DOUBLE_TAP_SLOP = 56;
/** What comes later than this is no answer to the tap. */
const MAX_RESPONSE_MS = 1000;

type BlockTaps = (onPress: () => void) => () => void;

const TapGuardContext = createContext<BlockTaps | null>(null);

// Shared by all guards, since a tap in a sheet can be followed by one on the screen beneath.
let lastTap = { x: 0, y: 0, time: -Infinity };

function recordTap({ nativeEvent }: GestureResponderEvent): false {
  lastTap = { x: nativeEvent.pageX, y: nativeEvent.pageY, time: performance.now() };
  return false;
}

function getBlockedArea() {
  const { x, y, time } = lastTap;
  const isRecent = performance.now() - time < MAX_RESPONSE_MS;
  return isRecent ? { left: x - DOUBLE_TAP_SLOP, top: y - DOUBLE_TAP_SLOP } : null;
}

function TapBlocker() {
  const [area, setArea] = useState(getBlockedArea);
  useEffect(() => {
    if (!area) return;
    const timer = setTimeout(() => setArea(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [area]);
  return area && <View testID="tap-guard" collapsable={false} style={[styles.blocker, area]} />;
}

/** Wraps the handler of a tap that moves things, so that a double tap can't hit what arrives under the thumb. */
export const useBlockTaps = (): BlockTaps => useRequiredContext(TapGuardContext);

interface TapGuardProps {
  /** Identifies the screen or sheet that is showing. */
  contentKey: string | number | undefined;
  children: ReactNode;
}

/**
 * Covers the place of the last tap for a moment, when its content changes and after each handler of
 * `useBlockTaps`. It must fill the window, because a tap's place is measured from there.
 */
export function TapGuard({ contentKey, children }: TapGuardProps) {
  const [count, setCount] = useState(0);
  const blockTaps = useCallback<BlockTaps>(
    (onPress) => () => {
      setCount((before) => before + 1);
      onPress();
    },
    [],
  );

  return (
    <TapGuardContext value={blockTaps}>
      <View style={styles.fill} onStartShouldSetResponderCapture={recordTap}>
        {children}
        <TapBlocker key={`${contentKey} ${count}`} />
      </View>
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  blocker: { position: 'absolute', width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP },
});
