import union from 'lodash/union';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, Choices, FieldLabel } from '../../components/Chips';
import { BoundText } from '../../components/form';
import { Column, Row } from '../../components/Layout';
import { SearchBox, useSearch } from '../../components/SearchBox';
import { useOverlays } from '../../context/overlays';
import { useCustomers, useSettings, useStored } from '../../context/queries';
import { t } from '../../i18n';
import type { Criteria, TypedCriteria } from './filterForm';

interface Props {
  form: UseFormReturn<TypedCriteria, unknown, Criteria>;
}

const ANY = { value: null, label: t('common.any') };
const CUSTOMERS_SHOWN = 6;

function CustomerFilter({ form }: Props) {
  const chosenId = useWatch({ control: form.control, name: 'customerId' });
  const search = useSearch();
  const { data: all } = useCustomers('');
  const { data: found = [] } = useCustomers(search.query);
  if (!all) return null;

  const nameOf = (id: string) =>
    all.find((customer) => customer.id === id)?.name ?? t('filter.deletedCustomer');
  const ids = union(
    found.slice(0, CUSTOMERS_SHOWN).map(({ id }) => id),
    chosenId ? [chosenId] : [],
  );
  return (
    <Column>
      <Choices<string | null>
        label={t('editor.savedCustomer')}
        choices={[ANY, ...ids.map((id) => ({ value: id, label: nameOf(id) }))]}
        value={chosenId}
        onChoose={(id) => form.setValue('customerId', id)}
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
  const { data: used } = useStored(['usedMethods'], (store) => store.usedPaymentMethods());
  const amount = { control: form.control, keypad: 'decimal', style: styles.half } as const;
  return (
    <>
      <Row gap="sm" style={styles.pair}>
        <BoundText
          {...amount}
          name="minTotal"
          affects="maxTotal"
          label={t('filter.minTotal')}
          testID="filter-min"
        />
        <BoundText {...amount} name="maxTotal" label={t('filter.maxTotal')} testID="filter-max" />
      </Row>
      <CustomerFilter form={form} />
      <Choices<string | null>
        label={t('field.paymentMethod')}
        choices={[
          ANY,
          ...union(paymentMethods, used, method ? [method] : []).map((value) => ({
            value,
            label: value,
          })),
        ]}
        value={method}
        onChoose={(chosen) => form.setValue('paymentMethod', chosen)}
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
