import { StyleSheet, View } from 'react-native';
import { usePalette } from '../design/theme';
import { space } from '../design/tokens';
import type { Status } from '../domain/status';
import { t } from '../i18n';
import { AppText } from './AppText';
import { TONES, type Tone } from './Notice';

const STATUS_TONES: Record<Status, Tone> = {
  draft: 'quiet',
  issued: 'warning',
  paid: 'good',
  refunded: 'error',
  voided: 'error',
};

export function StatusPill({ status, testID }: { status: Status; testID?: string }) {
  const { background, foreground } = TONES[STATUS_TONES[status]];
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[background] }]}>
      <AppText kind="caption" color={foreground} style={styles.word} testID={testID}>
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.xs, paddingVertical: 1, borderRadius: 999 },
  word: { fontSize: 12, fontWeight: '600' },
});
