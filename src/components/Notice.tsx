import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { usePalette } from '../design/theme';
import { radius, space } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

export const TONES = {
  quiet: { background: 'surfaceVariant', foreground: 'textMuted' },
  good: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'error' },
} as const;

export type Tone = keyof typeof TONES;

interface NoticeProps {
  tone: Tone;
  text: string;
  icon?: IconName;
  testID?: string;
  /** Cuts a long text short, so that its buttons stay beside it. */
  oneLine?: boolean;
  /** A button at the end. */
  children?: ReactNode;
}

export function Notice({ tone, text, icon, testID, oneLine, children }: NoticeProps) {
  const { background, foreground } = TONES[tone];
  return (
    <Row wrap={!oneLine} style={[styles.notice, { backgroundColor: usePalette()[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={16} />}
      <AppText
        kind="label"
        color={foreground}
        style={styles.text}
        testID={testID}
        numberOfLines={oneLine ? 1 : undefined}
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
      >
        {text}
      </AppText>
      {children}
    </Row>
  );
}

export const Progress = ({ label, fraction }: { label: string; fraction: number }) => (
  <Column gap="xs" testID="progress">
    <AppText kind="label" aria-live="polite">
      {label}
    </AppText>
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
