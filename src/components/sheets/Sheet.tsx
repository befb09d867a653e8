import type { ReactNode } from 'react';
import { useOverlays } from '../../context/overlays';
import { t } from '../../i18n';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Layout';

interface SheetProps {
  title: string;
  body?: string;
  testID?: string;
  children: ReactNode;
}

export const Sheet = ({ title, body, testID, children }: SheetProps) => (
  <Column gap="sm" testID={testID}>
    <AppText kind="title" role="heading" aria-level={2}>
      {title}
    </AppText>
    {body ? <AppText color="textMuted">{body}</AppText> : null}
    {children}
  </Column>
);

export const CancelButton = ({ label, onPress }: { label?: string; onPress(): void }) => (
  <Button kind="plain" label={label ?? t('common.cancel')} testID="cancel" onPress={onPress} />
);

export interface ConfirmOptions {
  title: string;
  body: string;
  action: string;
  cancel?: string;
  danger?: boolean;
  details?: ReactNode;
}

export function useConfirm(): (question: ConfirmOptions) => Promise<boolean> {
  const { showSheet } = useOverlays();
  return async ({ title, body, action, cancel, danger, details }) =>
    (await showSheet<true>((close) => (
      <Sheet title={title} body={body}>
        {details}
        <Button
          kind={danger ? 'danger' : 'filled'}
          label={action}
          testID="confirm"
          onPress={() => close(true)}
        />
        <CancelButton label={cancel} onPress={close} />
      </Sheet>
    ))) === true;
}

export function useConfirmDelete(): (name: string, body: string) => Promise<boolean> {
  const confirm = useConfirm();
  return (name, body) =>
    confirm({
      title: t('common.deleteTitle', { name }),
      body,
      action: t('common.delete'),
      danger: true,
    });
}
