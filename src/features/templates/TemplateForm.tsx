import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { ChipGroup } from '../../components/Chips';
import { FormPage } from '../../components/forms/FormPage';
import { FormTextField, useZodForm } from '../../components/forms/hookForm';
import { Column, TwoColumns } from '../../components/Layout';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { LAYOUTS, templateSchema, type Template } from '../../domain/records';
import { t } from '../../i18n';
import { deleteTemplate, saveTemplate } from '../../services/logos';
import { LogoField } from './LogoField';
import { SamplePage } from './SamplePage';

const { name, layout, accentColor, footer } = templateSchema.shape;
const schema = z.object({ name, layout, accentColor, footer, logo: z.nullable(z.string()) });

const LAYOUT_CHOICES = LAYOUTS.map((value) => ({ value, label: t(`templates.layouts.${value}`) }));
const SWATCHES = [
  { value: '#006C4C', label: t('templates.swatches.green') },
  { value: '#1F3A5F', label: t('templates.swatches.navy') },
  { value: '#A4262C', label: t('templates.swatches.red') },
  { value: '#F36C00', label: t('templates.swatches.orange') },
  { value: '#5B3A9B', label: t('templates.swatches.purple') },
  { value: '#33393F', label: t('templates.swatches.black') },
];
const CHANGED = { shouldDirty: true, shouldValidate: true };

interface TemplateFormProps {
  start: Template;
  logo: string | null;
  /** Saves a new template, and leaves `start` alone. */
  isNew: boolean;
}

export function TemplateForm({ start, logo, isNew }: TemplateFormProps) {
  const deps = useServices();
  const { toast } = useOverlays();
  const [id] = useState(() => (isNew ? deps.device.newId() : start.id));
  const form = useZodForm(schema, { ...start, logo });
  const { control, setValue } = form;
  const typed = useWatch({ control });
  const color = accentColor.safeParse(typed.accentColor).data;
  const style = {
    layout: typed.layout ?? start.layout,
    accentColor: color ?? start.accentColor,
    footer: footer.safeParse(typed.footer).data ?? '',
    logo: typed.logo ?? null,
  };

  const fields = (
    <>
      <FormTextField control={control} name="name" label={t('field.name')} testID="template-name" />
      <LogoField png={style.logo} onChange={(png) => setValue('logo', png, CHANGED)} />
      <ChipGroup
        label={t('templates.layout')}
        options={LAYOUT_CHOICES}
        value={style.layout}
        onSelect={(chosen) => setValue('layout', chosen, CHANGED)}
      />
      <Column gap="xxs">
        <FormTextField
          control={control}
          name="accentColor"
          label={t('templates.accent')}
          testID="template-accent"
          keypad="code"
        />
        <ChipGroup
          label={t('templates.commonColors')}
          hideLabel
          options={SWATCHES}
          value={color ?? ''}
          onSelect={(chosen) => setValue('accentColor', chosen, CHANGED)}
        />
      </Column>
      <FormTextField
        control={control}
        name="footer"
        label={t('templates.footer')}
        testID="template-footer"
        multiline
      />
    </>
  );

  return (
    <FormPage
      wide
      form={form}
      onSave={async ({ logo: png, ...template }) => {
        await saveTemplate(deps, { ...template, id }, png);
        if (isNew) toast(t('templates.created', { name: template.name }));
      }}
      deletion={
        isNew
          ? undefined
          : {
              name: start.name,
              body: t('templates.deleteBody'),
              run: () => deleteTemplate(deps, id),
            }
      }
    >
      <TwoColumns first={fields} second={<SamplePage {...style} />} />
    </FormPage>
  );
}
