import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import isEqual from 'lodash/isEqual';
import { useController, useForm } from 'react-hook-form';
import type { Control, DefaultValues, FieldValues, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod/mini';
import { useToday } from '../../context/useToday';
import { getPresetRange, RANGE_PRESETS } from '../../domain/dayRanges';
import { t, translateIssue } from '../../i18n';
import { ChipGroup } from '../Chips';
import { Column, Row } from '../Layout';
import { DayField } from './DayField';
import { TextField, type TextFieldProps } from './TextField';

/** A form that is checked against its schema as the user types. */
export function useZodForm<Typed extends FieldValues, Checked>(
  schema: z.ZodMiniType<Checked, Typed>,
  initial: NoInfer<Typed>,
) {
  return useForm<Typed, unknown, Checked>({
    resolver: standardSchemaResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
    mode: 'onChange',
  });
}

/** For `setValue`, so that a choice counts as typing does. */
export const MARK_CHANGED = { shouldDirty: true, shouldValidate: true };

interface FieldBinding<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  name: Path<Typed>;
  /** Another field whose error can depend on this one. */
  affects?: Path<Typed>;
}

function useFieldBinding<Typed extends FieldValues, Checked>(bound: FieldBinding<Typed, Checked>) {
  const { control, name, affects } = bound;
  const { field, fieldState } = useController({ control, name, rules: { deps: affects } });
  const message = fieldState.error?.message;
  return { ...field, value: field.value as string, error: message && translateIssue(message) };
}

export function FormTextField<Typed extends FieldValues, Checked>({
  control,
  name,
  affects,
  ...rest
}: FieldBinding<Typed, Checked> & TextFieldProps) {
  const { ref, value, error, onChange } = useFieldBinding({ control, name, affects });
  return <TextField {...rest} ref={ref} value={value} error={error} onChangeText={onChange} />;
}

const PRESETS = ['any', ...RANGE_PRESETS] as const;
type Preset = (typeof PRESETS)[number];

/** The `from` and `to` of a form that has `dayRangeFields`, with presets. */
export function FormDayRange<Typed extends Record<'from' | 'to', string>, Checked>(props: {
  control: Control<Typed, unknown, Checked>;
  testID: string;
}) {
  const { control } = props;
  const [fromName, toName] = ['from', 'to'] as [Path<Typed>, Path<Typed>];
  const today = useToday();
  const from = useFieldBinding({ control, name: fromName, affects: toName });
  const to = useFieldBinding({ control, name: toName });
  const getRange = (preset: Preset) =>
    preset === 'any' ? { from: '', to: '' } : getPresetRange(preset, today);
  const chosen = PRESETS.find((preset) =>
    isEqual(getRange(preset), { from: from.value, to: to.value }),
  );

  function choose(preset: Preset) {
    from.onChange(getRange(preset).from);
    to.onChange(getRange(preset).to);
  }

  const dayField = (name: 'from' | 'to', { value, error, onChange }: typeof from) => (
    <DayField
      label={t(`field.${name}`)}
      testID={`${props.testID}-${name}`}
      {...{ value, error, onChange }}
    />
  );
  return (
    <Column gap="xxs">
      <ChipGroup<Preset>
        label={t('filter.dates')}
        options={PRESETS.map((value) => ({
          value,
          label: t(`presets.${value}`),
          testID: `${props.testID}-${value}`,
        }))}
        value={chosen}
        onSelect={choose}
      />
      <Row gap="sm" wrap style={styles.range}>
        {dayField('from', from)}
        {dayField('to', to)}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: 'flex-start' },
});
