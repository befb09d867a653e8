import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../design/theme';
import { radius, space } from '../../design/tokens';
import { t } from '../../i18n';
import { FormScrollView } from '../forms/FormScrollView';
import { TapGuard } from '../TapGuard';

const SLIDE_MS = 180;
// iOS shows no native modal that opens while a picker closes, and no share sheet while one closes.
// So there the sheet is a plain view over the screens.
const IS_IOS = Platform.OS === 'ios';

interface SheetModalProps {
  isOpen: boolean;
  /** Identifies the sheet on top. */
  contentKey: number;
  onDismiss(): void;
  onClosed(): void;
  /** Drawn over the sheet. */
  toast: ReactNode;
  children: ReactNode;
}

/** The app's one modal. react-native-modal needs its patch, and is imported nowhere else. */
export function SheetModal(props: SheetModalProps) {
  const { isOpen, contentKey, onDismiss, onClosed, toast, children } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // While it slides, the guard slides with it, and is not yet under the thumb.
  const [isSettled, setSettled] = useState(false);

  return (
    <View accessibilityViewIsModal={IS_IOS} style={styles.host}>
      <Modal
        isVisible={isOpen}
        aria-label={t('common.appName')}
        style={styles.modal}
        statusBarTranslucent
        backdropOpacity={0.5}
        animationInTiming={SLIDE_MS}
        animationOutTiming={SLIDE_MS}
        backdropTransitionInTiming={SLIDE_MS}
        backdropTransitionOutTiming={1}
        onModalShow={() => setSettled(true)}
        onModalWillHide={() => setSettled(false)}
        coverScreen={!IS_IOS}
        onModalHide={onClosed}
        // The library's own backdrop logs an error under React 19 on web.
        customBackdrop={
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={styles.backdrop}
            onPress={() => isSettled && onDismiss()}
          />
        }
        onBackButtonPress={onDismiss}
      >
        <TapGuard contentKey={contentKey}>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.avoider, { paddingTop: top + space.xl }]}
          >
            <View
              style={[styles.sheet, !isSettled && styles.inert]}
              onAccessibilityEscape={onDismiss}
            >
              <FormScrollView
                style={styles.scroller}
                contentStyle={[styles.content, { paddingBottom: bottom + space.md }]}
              >
                {children}
              </FormScrollView>
            </View>
          </KeyboardAvoidingView>
        </TapGuard>
        {toast}
      </Modal>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: '#000000' },
  avoider: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  scroller: { flexShrink: 1 },
  inert: { pointerEvents: 'box-only' },
  content: { padding: space.lg },
}));
