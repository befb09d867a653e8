import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { usePalette } from '../design/theme';
import { radius, space } from '../design/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Txt } from './Txt';

export const TONES = {
  quiet: { ground: 'tile', ink: 'soft' },
  good: { ground: 'mint', ink: 'onMint' },
  warning: { ground: 'peach', ink: 'onPeach' },
  error: { ground: 'blush', ink: 'danger' },
} as const;

export type Tone = keyof typeof TONES;

interface NoticeProps {
  tone: Tone;
  text: string;
  icon?: IconName;
  testID?: string;
  /** A button at the end. */
  children?: ReactNode;
}

export function Notice({ tone, text, icon, testID, children }: NoticeProps) {
  const { ground, ink } = TONES[tone];
  return (
    <Row wrap style={[styles.notice, { backgroundColor: usePalette()[ground] }]}>
      {icon && <Icon name={icon} color={ink} size={16} />}
      <Txt
        kind="label"
        color={ink}
        style={styles.text}
        testID={testID}
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
      >
        {text}
      </Txt>
      {children}
    </Row>
  );
}

export const Progress = ({ label, fraction }: { label: string; fraction: number }) => (
  <Column gap="xs" testID="progress">
    <Txt kind="label" aria-live="polite">
      {label}
    </Txt>
    <View style={styles.track}>
      <ProgressBar progress={fraction} aria-label={label} style={styles.track} />
    </View>
  </Column>
);

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.sm, borderRadius: radius.control, rowGap: 0 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: space.xs },
  track: { height: 6, borderRadius: 3 },
});
