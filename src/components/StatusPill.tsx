import { StyleSheet, View } from 'react-native';
import { usePalette } from '../design/theme';
import { space } from '../design/tokens';
import type { Status } from '../domain/status';
import { t } from '../i18n';
import { TONES, type Tone } from './Notice';
import { Txt } from './Txt';

const TONE_OF: Record<Status, Tone> = {
  draft: 'quiet',
  issued: 'warning',
  paid: 'good',
  refunded: 'error',
  voided: 'error',
};

export function StatusPill({ status, testID }: { status: Status; testID?: string }) {
  const { ground, ink } = TONES[TONE_OF[status]];
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[ground] }]}>
      <Txt kind="caption" color={ink} style={styles.word} testID={testID}>
        {t(`status.${status}`)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.xs, paddingVertical: 1, borderRadius: 999 },
  word: { fontSize: 12, fontWeight: '600' },
});
