import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { Card, Column, Row, TwoColumns } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { BottomBar, Page } from '../../components/Page';
import { useConfirmDelete } from '../../components/sheets/Sheet';
import { useSendFile } from '../../components/sheets/useSendFile';
import { StatusPill } from '../../components/StatusPill';
import { useReceipt } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useMoney } from '../../context/useMoney';
import { useTask } from '../../context/useTask';
import { getTransitions, needsLines, type StatusTransition } from '../../domain/status';
import type { ReceiptWithHistory } from '../../domain/store';
import { t } from '../../i18n';
import { createReceiptCsv } from '../../services/exports';
import { useSendPdf } from '../preview';
import { Details, History, Items } from './ReceiptFacts';
import { isTerminal, useConfirmTransition } from './useConfirmTransition';

const TRANSITION_TEST_IDS: Record<StatusTransition, string> = {
  issued: 'status-issue',
  paid: 'status-paid',
  refunded: 'status-refund',
  voided: 'status-void',
};

function Summary({ receipt }: { receipt: ReceiptWithHistory }) {
  const { store, formats } = useServices();
  const formatMoney = useMoney();
  const confirmTransition = useConfirmTransition();
  const task = useTask<StatusTransition>();
  const { id, number, status, lines } = receipt;
  const move = (to: StatusTransition) =>
    task.run(to, async () => (await confirmTransition(to, number)) && store.changeStatus(id, to));

  return (
    <Column gap="sm">
      <Column>
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <AppText kind="total" style={{ flexShrink: 1 }}>
            {formatMoney(receipt.total, receipt.currency)}
          </AppText>
          <StatusPill status={status} testID="status" />
        </Row>
        <AppText color="textMuted">
          {[formats.day(receipt.issueDate), receipt.customerSnapshot.name]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </Column>
      {getTransitions(status).length > 0 && (
        <Row wrap>
          {getTransitions(status).map((to) => (
            <Button
              key={to}
              kind={isTerminal(to) ? 'danger' : 'tonal'}
              grow={!isTerminal(to)}
              label={t(`transition.${to}.action`)}
              testID={TRANSITION_TEST_IDS[to]}
              disabled={needsLines(to) && lines.length === 0}
              onPress={() => move(to)}
            />
          ))}
        </Row>
      )}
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
  const { offerBusiness, send } = useSendPdf(receipt);
  const sendFile = useSendFile();
  const confirmDelete = useConfirmDelete();
  const task = useTask<'share' | 'save' | 'csv' | 'duplicate' | 'delete'>();
  const isDraft = receipt.status === 'draft';

  const sendTo = (to: 'share' | 'save') =>
    task.run(to, async () => (await offerBusiness()) && send(to));
  const exportCsv = () => task.run('csv', async () => sendFile(await createReceiptCsv(deps, id)));
  const duplicate = () =>
    task.run('duplicate', async () => {
      if (navigation.isFocused())
        navigation.navigate('Editor', { id: await deps.store.duplicate(id) });
    });
  const remove = () =>
    task.run('delete', async () => {
      if (!(await confirmDelete(number, t('detail.deleteBody')))) return;
      await deps.store.deleteDraft(id);
      navigation.goBack();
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

  const footer = (
    <BottomBar>
      <Row wrap>
        <Button
          kind="tonal"
          grow
          icon="preview"
          label={t('preview.title')}
          testID="preview"
          onPress={() => navigation.navigate('Preview', { id })}
        />
        <Button
          grow
          icon="share"
          label={t('preview.share')}
          testID="share"
          busy={task.running === 'share'}
          onPress={() => sendTo('share')}
        />
      </Row>
    </BottomBar>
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
      <ListRow icon="copy" title={t('common.duplicate')} testID="duplicate" onPress={duplicate} />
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
    <Page wide footer={footer}>
      {isDraft && (
        <HeaderButton
          label={t('common.edit')}
          testID="edit"
          onPress={() => navigation.navigate('Editor', { id })}
        />
      )}
      <TwoColumns
        first={
          <>
            <Summary receipt={receipt} />
            <Items receipt={receipt} />
          </>
        }
        second={
          <>
            <Details receipt={receipt} />
            <History receipt={receipt} />
            {actions}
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
