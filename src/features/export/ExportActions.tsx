import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chips';
import { Card, Group } from '../../components/Layout';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import type { CsvRows } from '../../documents/csv';
import { LIMITS } from '../../domain/limits';
import { PAPER_KINDS } from '../../domain/paper';
import type { ReceiptFilter } from '../../domain/records';
import { t } from '../../i18n';
import { getRegionDefaults } from '../../i18n/region';
import type { Exports } from './useExports';

const ROWS = (['items', 'receipts'] as const).map((value) => ({
  value,
  label: t(`exports.${value}`),
  testID: `export-rows-${value}`,
}));
const SHEETS = (['a4', 'letter'] as const).map((value) => ({
  value,
  label: t(`exports.${value}`),
  testID: `export-paper-${value}`,
}));

interface ActionsProps {
  exports: Exports;
  filter: ReceiptFilter;
  /** How many receipts there are to export. It is 0 while the choices above are not valid. */
  total: number;
}

export function CsvActions({ exports, filter, total }: ActionsProps) {
  const [rows, setRows] = useState<CsvRows>('items');
  return (
    <Group title={t('exports.spreadsheet')}>
      <Card>
        <ChipGroup label={t('exports.rows')} options={ROWS} value={rows} onSelect={setRows} />
        <AppText kind="caption" color="textMuted">
          {t(`exports.${rows}Hint`)}
        </AppText>
        <Button
          icon="csv"
          label={t('detail.exportCsv')}
          testID="export-batch-csv"
          disabled={total === 0 || exports.progress !== null}
          onPress={() => exports.exportCsv(filter, rows)}
        />
      </Card>
    </Group>
  );
}

export function PdfActions({ exports, filter, total }: ActionsProps) {
  const { sharer, region } = useServices().device;
  const { savesSeparately } = sharer;
  const own = useSettings().paper;
  // A seller who prints on a roll starts with the region's sheet.
  const usual = PAPER_KINDS[own] === 'roll' ? getRegionDefaults(region).paper : own;
  const [paper, setPaper] = useState<'a4' | 'letter'>(usual === 'letter' ? 'letter' : 'a4');
  const disabled = total === 0 || exports.progress !== null;
  const isOverLimit = total > LIMITS.receiptsInOnePdf;

  return (
    <Group title={t('exports.documents')}>
      <Card>
        <ChipGroup label={t('exports.paper')} options={SHEETS} value={paper} onSelect={setPaper} />
        <AppText kind="caption" color={isOverLimit ? 'error' : 'textMuted'} testID="export-limit">
          {t('exports.onePdfLimit', { limit: LIMITS.receiptsInOnePdf })}
        </AppText>
        <Button
          kind="tonal"
          icon="share"
          label={t('exports.onePdf')}
          testID="export-one-pdf"
          disabled={disabled || isOverLimit}
          onPress={() => exports.exportOnePdf(filter, paper, 'share')}
        />
        {savesSeparately && (
          <Button
            kind="tonal"
            icon="save"
            label={t('exports.saveOnePdf')}
            testID="export-save-one-pdf"
            disabled={disabled || isOverLimit}
            onPress={() => exports.exportOnePdf(filter, paper, 'save')}
          />
        )}
        <Button
          kind="plain"
          icon="copy"
          label={t('exports.pdfs')}
          testID="export-pdfs"
          disabled={disabled}
          onPress={() => exports.exportPdfs(filter, 'share')}
        />
        {savesSeparately && (
          <Button
            kind="plain"
            icon="folder"
            label={t('exports.savePdfs')}
            testID="export-save-pdfs"
            disabled={disabled}
            onPress={() => exports.exportPdfs(filter, 'save')}
          />
        )}
      </Card>
    </Group>
  );
}
