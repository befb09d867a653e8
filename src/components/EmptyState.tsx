import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../design/tokens';
import { t, translateError } from '../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { IconTile } from './ListRow';

interface EmptyStateProps {
  /** Left out where room is short. */
  icon?: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, body, children }: EmptyStateProps) => (
  <Column gap="sm" style={[styles.state, !icon && styles.compact]}>
    {icon && <IconTile icon={icon} tone="good" size={64} />}
    <AppText kind="title" align="center" role="heading" aria-level={2}>
      {title}
    </AppText>
    <AppText color="textMuted" align="center">
      {body}
    </AppText>
    {children}
  </Column>
);

interface ErrorStateProps {
  title?: string;
  body: string;
  onRetry(): void;
}

export const ErrorState = ({ title = t('common.crashTitle'), body, onRetry }: ErrorStateProps) => (
  <EmptyState icon="alert" title={title} body={body}>
    <Button icon="retry" label={t('common.tryAgain')} testID="try-again" onPress={onRetry} />
  </EmptyState>
);

type Query = Pick<UseQueryResult, 'error' | 'refetch'>;

/** Stands in for what is still being read. That takes too little time for a spinner. */
export function QueryFallback({ queries }: { queries: Query[] }) {
  const failed = queries.find((query) => query.error);
  return failed ? (
    <ErrorState body={translateError(failed.error)} onRetry={() => void failed.refetch()} />
  ) : null;
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  compact: { paddingVertical: space.xs },
});
