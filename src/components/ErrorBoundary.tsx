import { Component, type ReactNode } from 'react';
import { getErrorMessage } from '../domain/errors';
import { t } from '../i18n';
import { CenteredScreen } from './CenteredScreen';
import { ErrorState } from './EmptyState';

interface Props {
  onRetry(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { detail: string | null }> {
  override state = { detail: null };

  static getDerivedStateFromError(error: unknown) {
    return { detail: getErrorMessage(error) };
  }

  override render() {
    const { detail } = this.state;
    if (detail === null) return this.props.children;
    return (
      <CenteredScreen>
        <ErrorState body={t('common.crashBody', { detail })} onRetry={this.props.onRetry} />
      </CenteredScreen>
    );
  }
}
