import chunk from 'lodash/chunk';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, Column } from '../../../components/Layout';
import { useBlockTaps } from '../../../components/TapGuard';
import { t } from '../../../i18n';
import { useEditorState } from '../editorContext';
import type { EditorState } from '../state/editorStore';
import { BLANK_LINE, parseLineInput } from '../state/form';
import { ClosedLine, type ClosedLineProps } from './ClosedLine';
import { OpenLine } from './OpenLine';
import { useAddLine } from './useAddLine';

// A key lays out the open line's siblings again, so each line has few of them.
const GROUP_SIZE = 12;
const FIRST_DRAWN = 2 * GROUP_SIZE;

type Row = ClosedLineProps | { id: string; index: number; line: null };

/** Selects the rows. It gives the same array while only the open line changes. */
function createRowSelector() {
  let rows: Row[] = [];
  return ({ form, parsed, shownErrors, openLineId }: EditorState): Row[] => {
    // Reversed, so that each line ends up with its first error.
    const errorsByLine = new Map(
      [...shownErrors.values()].reverse().map((it) => [parseLineInput(it.name)?.id, it]),
    );
    const next = form.order.map((id, index): Row => {
      const last = rows[index];
      if (id === openLineId)
        return last?.id === id && !last.line ? last : { id, index, line: null };
      const line = form.lines[id] ?? BLANK_LINE;
      const total = parsed.lineTotals.get(id);
      const error = errorsByLine.get(id);
      const isSame =
        last?.id === id && last.line === line && last.total === total && last.error === error;
      return isSame ? last : { id, index, line, total, error };
    });
    if (next.length !== rows.length || next.some((row, index) => row !== rows[index])) rows = next;
    return rows;
  };
}

// Not a recycling list: rows are light, and a recycled input would send keys to another line.
export function LineList() {
  const [selectRows] = useState(createRowSelector);
  const rows = useEditorState(selectRows);
  const addLine = useAddLine();
  const blockTaps = useBlockTaps();
  // A long receipt opens on its first screenful, and the rest follows at once.
  const drawn = useDeferredValue(Infinity, FIRST_DRAWN);

  const renderRow = (row: Row) =>
    row.line ? (
      <ClosedLine key={row.id} {...row} />
    ) : (
      <OpenLine key={row.id} id={row.id} index={row.index} count={rows.length} />
    );

  return (
    <Column gap="xs">
      {rows.length > 0 && (
        <Card flush>
          {chunk(rows.slice(0, drawn), GROUP_SIZE).map((group, index) => (
            <View key={index}>{group.map(renderRow)}</View>
          ))}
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
