import { useEffect, useMemo, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlaysContext, type Overlays, type SheetContent } from '../../context/overlays';
import { TapGuard } from '../TapGuard';
import { SheetModal } from './SheetModal';
import { createSheetStack } from './sheetStack';

const READING_MS_PER_CHARACTER = 70;

interface OverlayHostProps {
  upgradeSheet(reason?: 'limit'): SheetContent<true>;
  children: ReactNode;
}

/** Draws sheets and toasts over the app. */
export function OverlayHost({ upgradeSheet, children }: OverlayHostProps) {
  const [stack] = useState(createSheetStack);
  const { sheets, isOpen } = useSyncExternalStore(stack.subscribe, stack.getState);
  const [toast, setToast] = useState<string | null>(null);
  const insets = useSafeAreaInsets();
  const isUpgradeOpen = useRef(false);
  const top = sheets.at(-1);

  const overlays = useMemo((): Overlays => {
    const showSheet: Overlays['showSheet'] = (content) => {
      Keyboard.dismiss();
      return stack.show(content);
    };
    return {
      showSheet,
      toast(message) {
        // The keyboard would cover it.
        Keyboard.dismiss();
        setToast(message);
      },
      async openUpgrade(reason) {
        // Only the first half of a double tap goes on after a purchase.
        if (isUpgradeOpen.current) return false;
        isUpgradeOpen.current = true;
        const isPro = await showSheet(upgradeSheet(reason));
        isUpgradeOpen.current = false;
        return isPro === true;
      },
    };
  }, [stack, upgradeSheet]);

  // Not the snackbar's own timer, which would start again each time that a sheet opens or closes.
  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => setToast(null), 2500 + toast.length * READING_MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [toast]);

  const snackbar = toast !== null && (
    <Snackbar
      key={toast}
      visible
      testID="toast"
      duration={Infinity}
      // Above the floating button and the editor's totals, or clear of a sheet's buttons.
      wrapperStyle={[styles.toast, top ? { top: insets.top, bottom: 'auto' } : styles.aboveTabs]}
      onDismiss={() => setToast(null)}
    >
      {toast}
    </Snackbar>
  );

  return (
    <OverlaysContext value={overlays}>
      <TapGuard contentKey={top?.key}>{children}</TapGuard>
      {!top && snackbar}
      {top && (
        <SheetModal
          isOpen={isOpen}
          contentKey={top.key}
          onDismiss={top.dismiss}
          onClosed={stack.onClosed}
          toast={snackbar}
        >
          {sheets.map((sheet) => (
            // One that is covered stays mounted, and keeps what was typed in it.
            <View key={sheet.key} style={sheet !== top && styles.covered}>
              {sheet.node}
            </View>
          ))}
        </SheetModal>
      )}
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  aboveTabs: { bottom: 176 },
  toast: { maxWidth: 560, alignSelf: 'center', pointerEvents: 'none' },
  covered: { display: 'none' },
});
