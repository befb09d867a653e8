import { STATUSES, type Status } from '../domain/status';
import { t } from '../i18n';
import { ChipGroup } from './Chips';

interface StatusChipsProps {
  value: Status[];
  /** Each chip's id is this and its status, such as `filter-paid`. */
  testID: string;
  onSelect(status: Status): void;
}

export function StatusChips({ testID, ...props }: StatusChipsProps) {
  const options = STATUSES.map((value) => ({
    value,
    label: t(`status.${value}`),
    testID: `${testID}-${value}`,
  }));
  return <ChipGroup label={t('filter.status')} options={options} {...props} />;
}
