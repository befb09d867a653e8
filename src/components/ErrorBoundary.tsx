import { Component, type ReactNode } from 'react';
import { messageOf } from '../domain/refusal';
import { t } from '../i18n';
import { Failure } from './EmptyState';
import { Standalone } from './Standalone';

interface Props {
  onRetry(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { detail: string | null }> {
  override state = { detail: null };

  static getDerivedStateFromError(error: unknown) {
    return { detail: messageOf(error) };
  }

  override render() {
    const { detail } = this.state;
    if (detail === null) return this.props.children;
    return (
      <Standalone>
        <Failure body={t('common.crashBody', { detail })} onRetry={this.props.onRetry} />
      </Standalone>
    );
  }
}
