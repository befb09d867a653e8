import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { ChipGroup } from '../../components/Chips';
import { FormPage } from '../../components/forms/FormPage';
import { FormTextField, MARK_CHANGED, useZodForm } from '../../components/forms/hookForm';
import { Column, TwoColumns } from '../../components/Layout';
import { useOverlays } from '../../context/overlays';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { PAPER_KINDS } from '../../domain/paper';
import { LAYOUTS, templateSchema, type Template } from '../../domain/records';
import { isSameName } from '../../domain/text';
import { encodeIssue } from '../../domain/validation';
import { t } from '../../i18n';
import { deleteTemplate, saveTemplate } from '../../services/logos';
import { ColorSwatches } from './ColorSwatches';
import { LogoField } from './LogoField';
import { SamplePage } from './SamplePage';

const { name, layout, accentColor, footer } = templateSchema.shape;

function createSchema(takenNames: string[]) {
  const isFree = (typed: string) => !takenNames.some((taken) => isSameName(taken, typed));
  const freeName = name.check(z.refine(isFree, encodeIssue('nameTaken')));
  return z.object({ name: freeName, layout, accentColor, footer, logo: z.nullable(z.string()) });
}

const LAYOUT_CHOICES = LAYOUTS.map((value) => ({ value, label: t(`templates.layouts.${value}`) }));

interface TemplateFormProps {
  start: Template;
  logo: string | null;
  /** Saves a new template, and leaves `start` alone. */
  isNew: boolean;
  /** Opened from the logo setting, so a template with a logo is used from the next receipt on. */
  isForLogo?: boolean;
  /** The names of all templates. */
  names: string[];
}

export function TemplateForm({ start, logo, isNew, isForLogo, names }: TemplateFormProps) {
  const deps = useServices();
  const { toast } = useOverlays();
  const { paper } = useSettings();
  const [id] = useState(() => (isNew ? deps.device.newId() : start.id));
  // The names as they were when the form opened, so that saving doesn't put its own name in use.
  const [schema] = useState(() =>
    createSchema(names.filter((it) => isNew || !isSameName(it, start.name))),
  );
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
      <LogoField png={style.logo} onChange={(png) => setValue('logo', png, MARK_CHANGED)} />
      <ChipGroup
        label={t('templates.layout')}
        options={LAYOUT_CHOICES}
        value={style.layout}
        onSelect={(chosen) => setValue('layout', chosen, MARK_CHANGED)}
      />
      <Column gap="xxs">
        <ColorSwatches
          value={color}
          onSelect={(chosen) => setValue('accentColor', chosen, MARK_CHANGED)}
        />
        <FormTextField
          control={control}
          name="accentColor"
          label={t('templates.accentCode')}
          hint={PAPER_KINDS[paper] === 'roll' ? t('templates.rollHint') : undefined}
          testID="template-accent"
          keypad="code"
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
        const isUsedNext = isNew || (isForLogo && png !== null);
        await saveTemplate(deps, { ...template, id }, png, isUsedNext);
        if (isUsedNext) toast(t('templates.created', { name: template.name }));
      }}
      deletion={
        isNew
          ? undefined
          : {
              name: start.name,
              body: t('templates.deleteBody'),
              check: () => deps.store.checkTemplateDeletion(id),
              run: () => deleteTemplate(deps, id),
            }
      }
    >
      <TwoColumns first={fields} second={<SamplePage {...style} />} />
    </FormPage>
  );
}
