import isEqual from 'lodash/isEqual';
import { IconButton } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { useConfirmDelete } from '../../components/sheets/Sheet';
import { useStoreQuery } from '../../context/queries';
import { useServices } from '../../context/services';
import { useProGate } from '../../context/useProGate';
import { useTask } from '../../context/useTask';
import { EMPTY_FILTER } from '../../domain/defaults';
import type { ReceiptFilter, SavedView } from '../../domain/records';
import { t } from '../../i18n';

interface SavedViewsProps {
  filter: ReceiptFilter;
  onChoose(filter: ReceiptFilter): void;
}

export function SavedViews({ filter, onChoose }: SavedViewsProps) {
  const { store } = useServices();
  const { data: views = [] } = useStoreQuery(['views'], () => store.listViews());
  const gate = useProGate();
  const confirmDelete = useConfirmDelete();
  const task = useTask<'remove'>();
  if (views.length === 0) return null;

  const remove = ({ id, name }: SavedView) =>
    task.run('remove', async () => {
      if (await confirmDelete(name, t('list.removeViewBody'))) await store.deleteView(id);
    });

  return (
    <ChipRow scrolls>
      {views.map((view) => {
        const isOn = isEqual(view.filter, filter);
        return (
          <Row key={view.id} style={{ gap: 0 }}>
            <Chip
              role="checkbox"
              label={view.name}
              testID="saved-view"
              selected={isOn}
              {...gate(() => onChoose(isOn ? EMPTY_FILTER : view.filter))}
            />
            <IconButton
              icon="close"
              label={t('list.removeView', { name: view.name })}
              onPress={() => remove(view)}
            />
          </Row>
        );
      })}
    </ChipRow>
  );
}
