import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { Card, Column, Row, TwoColumns } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { useConfirmDelete } from '../../components/sheets/Sheet';
import { useSendFile } from '../../components/sheets/useSendFile';
import { StatusPill } from '../../components/StatusPill';
import { useReceipt } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useMoney } from '../../context/useMoney';
import { useTask } from '../../context/useTask';
import type { StatusTransition } from '../../domain/status';
import type { ReceiptWithHistory } from '../../domain/store';
import { t } from '../../i18n';
import { joinFields } from '../../i18n/bidi';
import type { SendTarget } from '../../native/files/types';
import { createReceiptCsv } from '../../services/exports';
import { useSendPdf } from '../preview';
import { Details, History, Items } from './ReceiptFacts';
import { StatusButtons } from './StatusButtons';
import { useNewReceipt } from './useNewReceipt';

function Summary({ receipt }: { receipt: ReceiptWithHistory }) {
  const { formats } = useServices();
  const formatMoney = useMoney();
  return (
    <Column>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <AppText kind="total" style={{ flexShrink: 1 }}>
          {formatMoney(receipt.total, receipt.currency)}
        </AppText>
        <StatusPill status={receipt.status} testID="status" />
      </Row>
      <AppText color="textMuted">
        {joinFields([formats.day(receipt.issueDate), receipt.customerSnapshot.name])}
      </AppText>
    </Column>
  );
}

function Detail({
  navigation,
  route,
  receipt,
}: ScreenProps<'Detail'> & { receipt: ReceiptWithHistory }) {
  const { id, number } = receipt;
  const deps = useServices();
  const { send } = useSendPdf(receipt);
  const sendFile = useSendFile();
  const confirmDelete = useConfirmDelete();
  const task = useTask<SendTarget | 'csv' | 'edit' | 'delete' | StatusTransition>();
  const createReceipt = useNewReceipt();
  const isDraft = receipt.status === 'draft';

  const sendTo = (to: SendTarget) => task.run(to, () => send(to));
  const exportCsv = () => task.run('csv', async () => sendFile(await createReceiptCsv(deps, id)));
  const remove = () =>
    task.run('delete', async () => {
      if (!(await confirmDelete(number, t('detail.deleteBody')))) return;
      await deps.store.deleteDraft(id);
      if (navigation.isFocused()) navigation.goBack();
    });

  useLayoutEffect(() => navigation.setOptions({ title: number }), [navigation, number]);

  // It waits for the paid receipt to be drawn, which knows whether it lacks the business name.
  const isShareDue = route.params.shareNow && !isDraft;
  const shareNow = useEffectEvent(() => {
    navigation.setParams({ shareNow: false });
    sendTo('share');
  });
  useEffect(() => {
    if (isShareDue) shareNow();
  }, [isShareDue]);

  const previewProps = {
    label: t('preview.title'),
    testID: 'preview',
    onPress: () => navigation.navigate('Preview', { id }),
  };
  const sendProps = (to: 'share' | 'print') => ({
    icon: to,
    label: t(`preview.${to}`),
    testID: to,
    busy: task.running === to,
    onPress: () => sendTo(to),
  });

  const mainActions = (
    <Column gap="xs">
      <Row wrap>
        <Button grow {...sendProps('share')} />
        {isDraft ? (
          <Button grow kind="tonal" icon="preview" {...previewProps} />
        ) : (
          <>
            <Button grow kind="tonal" {...sendProps('print')} />
            <Button
              grow
              kind="tonal"
              icon="add"
              label={t('list.newLabel')}
              testID="next-receipt"
              onPress={createReceipt}
            />
          </>
        )}
      </Row>
      <StatusButtons receipt={receipt} task={task} />
    </Column>
  );

  const actions = (
    <Card flush>
      <ListRow
        first
        icon="save"
        title={t('preview.save')}
        testID="save-to-files"
        busy={task.running === 'save'}
        onPress={() => sendTo('save')}
      />
      <ListRow icon="csv" title={t('detail.exportCsv')} testID="export-csv" onPress={exportCsv} />
      <ListRow
        icon="copy"
        title={t('common.duplicate')}
        testID="duplicate"
        onPress={() => createReceipt(id)}
      />
      {isDraft && (
        <ListRow
          icon="delete"
          tone="error"
          title={t('common.delete')}
          testID="delete"
          onPress={remove}
        />
      )}
    </Card>
  );

  return (
    <Page wide>
      {isDraft ? (
        <HeaderButton
          label={t('common.edit')}
          testID="edit"
          onPress={() => task.run('edit', async () => navigation.navigate('Editor', { id }))}
        />
      ) : (
        <HeaderButton {...previewProps} />
      )}
      <TwoColumns
        first={
          <>
            <Column gap="sm">
              <Summary receipt={receipt} />
              {mainActions}
            </Column>
            <Items receipt={receipt} />
          </>
        }
        second={
          <>
            <Details receipt={receipt} />
            <History receipt={receipt} />
            {actions}
            <StatusButtons receipt={receipt} task={task} terminal />
          </>
        }
      />
    </Page>
  );
}

export function ReceiptDetail(props: ScreenProps<'Detail'>) {
  const { id } = props.route.params;
  const receipt = useReceipt(id);
  if (receipt.data?.id !== id) return <QueryFallback queries={[receipt]} />;
  return <Detail key={id} {...props} receipt={receipt.data} />;
}
