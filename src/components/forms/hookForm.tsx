import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import type { Control, DefaultValues, FieldValues, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod/mini';
import { t, translateIssue } from '../../i18n';
import { Row } from '../Layout';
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

function FormDayField<Typed extends FieldValues, Checked>({
  label,
  testID,
  ...bound
}: FieldBinding<Typed, Checked> & { label: string; testID: string }) {
  const { value, error, onChange } = useFieldBinding(bound);
  return <DayField clearable {...{ label, testID, value, error, onChange }} />;
}

/** The `from` and `to` of a form that has `dayRangeFields`. */
export function FormDayRange<Typed extends Record<'from' | 'to', string>, Checked>(props: {
  control: Control<Typed, unknown, Checked>;
  testID: string;
}) {
  const end = (name: 'from' | 'to') => ({
    control: props.control,
    name: name as Path<Typed>,
    label: t(`field.${name}`),
    testID: `${props.testID}-${name}`,
  });
  return (
    <Row gap="sm" wrap style={styles.range}>
      <FormDayField {...end('from')} affects={end('to').name} />
      <FormDayField {...end('to')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: 'flex-start' },
});
