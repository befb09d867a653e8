import union from 'lodash/union';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, ChipRow, FieldLabel } from '../../components/Chips';
import { FormTextField } from '../../components/forms/hookForm';
import { SearchBox, useSearch } from '../../components/forms/SearchBox';
import { Column, Row } from '../../components/Layout';
import { useOverlays } from '../../context/overlays';
import { useCustomers, useSettings, useStoreQuery } from '../../context/queries';
import { t } from '../../i18n';
import type { Criteria, CriteriaForm } from './filterForm';

interface Props {
  form: UseFormReturn<CriteriaForm, unknown, Criteria>;
}

const ANY = { value: null, label: t('common.any') };
const CUSTOMERS_SHOWN = 6;

function CustomerFilter({ form }: Props) {
  const chosenId = useWatch({ control: form.control, name: 'customerId' });
  const search = useSearch();
  const { data: all } = useCustomers('');
  const { data: found = [] } = useCustomers(search.query);
  if (!all) return null;

  const findName = (id: string) =>
    all.find((customer) => customer.id === id)?.name ?? t('filter.deletedCustomer');
  const ids = union(
    found.slice(0, CUSTOMERS_SHOWN).map(({ id }) => id),
    chosenId ? [chosenId] : [],
  );
  return (
    <Column>
      <ChipGroup<string | null>
        label={t('editor.savedCustomer')}
        options={[ANY, ...ids.map((id) => ({ value: id, label: findName(id) }))]}
        value={chosenId}
        onSelect={(id) => form.setValue('customerId', id)}
      />
      {all.length > CUSTOMERS_SHOWN && (
        <SearchBox search={search} label={t('filter.findCustomer')} testID="filter-customer" />
      )}
    </Column>
  );
}

function Unlocked({ form }: Props) {
  const { paymentMethods } = useSettings();
  const method = useWatch({ control: form.control, name: 'paymentMethod' });
  const { data: used } = useStoreQuery(['usedMethods'], (store) => store.listUsedPaymentMethods());
  const amount = { control: form.control, keypad: 'decimal', style: styles.half } as const;
  return (
    <>
      <Row gap="sm" style={styles.pair}>
        <FormTextField
          {...amount}
          name="minTotal"
          affects="maxTotal"
          label={t('filter.minTotal')}
          testID="filter-min"
        />
        <FormTextField
          {...amount}
          name="maxTotal"
          label={t('filter.maxTotal')}
          testID="filter-max"
        />
      </Row>
      <CustomerFilter form={form} />
      <ChipGroup<string | null>
        label={t('field.paymentMethod')}
        options={[
          ANY,
          ...union(paymentMethods, used, method ? [method] : []).map((value) => ({
            value,
            label: value,
          })),
        ]}
        value={method}
        onSelect={(chosen) => form.setValue('paymentMethod', chosen)}
      />
    </>
  );
}

export function ProFilters({ form }: Props) {
  const { isPro } = useSettings();
  const { openUpgrade } = useOverlays();
  if (isPro) return <Unlocked form={form} />;
  return (
    <Column>
      <FieldLabel>{t('filter.more')}</FieldLabel>
      <ChipRow>
        {[t('filter.amount'), t('field.customer'), t('field.paymentMethod')].map((label) => (
          <Chip key={label} label={label} locked onPress={() => void openUpgrade()} />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
