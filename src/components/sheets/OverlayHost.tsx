import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { OverlaysContext, type Overlays, type SheetContent } from '../../context/overlays';
import { SheetModal } from './SheetModal';
import { createSheetStack } from './sheetStack';

const READING_MS_PER_CHARACTER = 70;

interface OverlayHostProps {
  upgradeSheet(reason?: 'limit'): SheetContent<never>;
  children: ReactNode;
}

/** Draws sheets and toasts over the app. */
export function OverlayHost({ upgradeSheet, children }: OverlayHostProps) {
  const [stack] = useState(createSheetStack);
  const { sheets, isOpen } = useSyncExternalStore(stack.subscribe, stack.getState);
  const [toast, setToast] = useState<string | null>(null);
  const top = sheets.at(-1);

  const overlays = useMemo((): Overlays => {
    let upgrade: Promise<void> | null = null;
    const showSheet: Overlays['showSheet'] = (content) => {
      Keyboard.dismiss();
      setToast(null);
      return stack.show(content);
    };
    return {
      showSheet,
      toast(message) {
        // The keyboard would cover it.
        Keyboard.dismiss();
        setToast(message);
      },
      openUpgrade: (reason) =>
        (upgrade ??= showSheet(upgradeSheet(reason)).finally(() => (upgrade = null))),
    };
  }, [stack, upgradeSheet]);

  return (
    <OverlaysContext value={overlays}>
      {children}
      {toast !== null && (
        <Snackbar
          key={toast}
          visible
          testID="toast"
          duration={2500 + toast.length * READING_MS_PER_CHARACTER}
          wrapperStyle={styles.toast}
          onDismiss={() => setToast(null)}
        >
          {toast}
        </Snackbar>
      )}
      {top && (
        <SheetModal isOpen={isOpen} onDismiss={top.dismiss} onClosed={stack.onClosed}>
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
  // Above the tabs and the floating button.
  toast: { bottom: 140, maxWidth: 560, alignSelf: 'center', pointerEvents: 'none' },
  covered: { display: 'none' },
});
