import { useDeferredValue } from 'react';
import { Button } from '../../../components/Button';
import { Card, Column } from '../../../components/Layout';
import { useBlockTaps } from '../../../components/TapGuard';
import { t } from '../../../i18n';
import { useEditorState } from '../editorContext';
import { ClosedLine } from './ClosedLine';
import { OpenLine } from './OpenLine';
import { useAddLine } from './useAddLine';

const FIRST_DRAWN = 20;

// Not a recycling list: rows are light, and a recycled input would send keys to another line.
export function LineList() {
  const order = useEditorState(({ form }) => form.order);
  const openId = useEditorState(({ openLineId }) => openLineId);
  const addLine = useAddLine();
  const blockTaps = useBlockTaps();
  // A long receipt opens on its first screenful, and the rest follows at once.
  const drawn = useDeferredValue(Infinity, FIRST_DRAWN);

  return (
    <Column gap="xs">
      {order.length > 0 && (
        <Card flush>
          {order
            .slice(0, drawn)
            .map((id, index) =>
              id === openId ? (
                <OpenLine key={id} id={id} index={index} count={order.length} />
              ) : (
                <ClosedLine key={id} id={id} index={index} />
              ),
            )}
        </Card>
      )}
      <Button
        kind="tonal"
        icon="add"
        label={t('editor.addLine')}
        testID="add-line"
        onPress={blockTaps(addLine)}
      />
    </Column>
  );
}
