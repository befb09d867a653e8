import { useLayoutEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { BottomBar, Page } from '../../components/Page';
import { useLogo, useTemplates } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useProGate } from '../../context/useProGate';
import { CLASSIC_TEMPLATE } from '../../domain/defaults';
import { isSameName } from '../../domain/text';
import { t } from '../../i18n';
import { SamplePage } from './SamplePage';
import { TemplateForm } from './TemplateForm';

function findFreeName(wanted: string, names: string[], count = 1): string {
  const name = count === 1 ? wanted : `${wanted} ${count}`;
  return names.some((it) => isSameName(it, name)) ? findFreeName(wanted, names, count + 1) : name;
}

/** Shows a template, and then edits it or a copy of it. With no template, it makes a new one. */
export function TemplateScreen({ navigation, route }: ScreenProps<'Template'>) {
  const { template, editNow } = route.params;
  const [mode, setMode] = useState<'view' | 'edit' | 'copy'>(editNow ? 'edit' : 'view');
  const logo = useLogo(template?.logoPath);
  const templates = useTemplates();
  const gate = useProGate();
  const title = template && mode !== 'copy' ? template.name : t('templates.create');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (logo.data === undefined || !templates.data) {
    return <QueryFallback queries={[logo, templates]} />;
  }
  const names = templates.data.map(({ name }) => name);
  if (!template || mode === 'copy') {
    const wanted = template
      ? t('templates.copyName', { name: template.name })
      : t('templates.firstName');
    const start = { ...(template ?? CLASSIC_TEMPLATE), name: findFreeName(wanted, names) };
    return <TemplateForm isNew start={start} logo={logo.data} names={names} />;
  }
  if (mode === 'edit') {
    return (
      <TemplateForm
        isNew={false}
        isForLogo={editNow}
        start={template}
        logo={logo.data}
        names={names}
      />
    );
  }

  const footer = (
    <BottomBar>
      <Row wrap>
        <Button
          kind="tonal"
          grow
          icon="copy"
          label={t('common.duplicate')}
          testID="duplicate"
          {...gate(() => setMode('copy'))}
        />
        {!template.builtIn && (
          <Button
            grow
            icon="edit"
            label={t('common.edit')}
            testID="edit"
            {...gate(() => setMode('edit'))}
          />
        )}
      </Row>
    </BottomBar>
  );
  return (
    <Page footer={footer}>
      {template.builtIn && <AppText color="textMuted">{t('errors.starterTemplate')}</AppText>}
      <SamplePage {...template} logo={logo.data} />
    </Page>
  );
}
