import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, ChipRow, FieldLabel } from '../../components/Chips';
import { FormTextField } from '../../components/forms/hookForm';
import { SearchBox, useSearch } from '../../components/forms/SearchBox';
import { Column, Row } from '../../components/Layout';
import { useOverlays } from '../../context/overlays';
import { useSettings, useStoreQuery } from '../../context/queries';
import { isSameName, toIdentityKey } from '../../domain/text';
import { t } from '../../i18n';
import { joinFields } from '../../i18n/bidi';
import type { Criteria, CriteriaForm } from './filterForm';
import { useFilterCustomer } from './useFilterSummary';

interface Props {
  form: UseFormReturn<CriteriaForm, unknown, Criteria>;
}

const ANY = { value: null, label: t('common.any') };
const SEARCH_FROM = 6;

type CustomerChoice = Pick<Criteria, 'customerId' | 'customerName'>;
const toChoiceKey = ({ customerId, customerName }: CustomerChoice) =>
  customerId ?? (customerName && `name:${toIdentityKey(customerName)}`);

/** Offers saved customers, and the names on receipts of those who were never saved. */
function CustomerFilter({ form }: Props) {
  const [customerId, customerName = null] = useWatch({
    control: form.control,
    name: ['customerId', 'customerName'],
  });
  const current = { customerId, customerName };
  const currentLabel = useFilterCustomer(current);
  const search = useSearch();
  const { data: found = [] } = useStoreQuery(['customerSuggestions', search.query], (store) =>
    store.suggestCustomers(search.query),
  );

  const choices = uniqBy(
    [
      { customerId: null, customerName: null, label: ANY.label },
      ...found.map(({ customerId, details, hint }) => ({
        customerId,
        customerName: details.name,
        label: joinFields([details.name, hint]),
      })),
      { ...current, label: currentLabel ?? '' },
    ].map((choice) => ({ ...choice, value: toChoiceKey(choice) })),
    'value',
  );

  function choose(value: string | null) {
    const choice = choices.find((it) => it.value === value);
    form.setValue('customerId', choice?.customerId ?? null);
    form.setValue('customerName', choice?.customerName ?? null);
  }

  return (
    <Column>
      <ChipGroup<string | null>
        label={t('field.customer')}
        options={choices.map(({ value, label }) => ({ value, label }))}
        value={toChoiceKey(current)}
        onSelect={choose}
      />
      {(found.length >= SEARCH_FROM || search.text !== '') && (
        <SearchBox search={search} label={t('filter.findCustomer')} testID="filter-customer" />
      )}
    </Column>
  );
}

function Unlocked({ form }: Props) {
  const { paymentMethods } = useSettings();
  const method = useWatch({ control: form.control, name: 'paymentMethod' });
  const { data: used } = useStoreQuery(['usedMethods'], (store) => store.listUsedPaymentMethods());
  // "Card" and "card" are one method, shown as Settings spells it.
  const methods = unionBy(paymentMethods, used, method ? [method] : [], toIdentityKey);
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
          ...methods.map((value) => ({
            value,
            label: value,
          })),
        ]}
        value={methods.find((it) => method && isSameName(it, method)) ?? null}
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
