import { useLayoutEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { BottomBar, Page } from '../../components/Page';
import { useLogo } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useProGate } from '../../context/useProGate';
import { CLASSIC_TEMPLATE } from '../../domain/defaults';
import { t } from '../../i18n';
import { SamplePage } from './SamplePage';
import { TemplateForm } from './TemplateForm';

/** Shows a template, and then edits it or a copy of it. With no template, it makes a new one. */
export function TemplateScreen({ navigation, route }: ScreenProps<'Template'>) {
  const { template, editNow } = route.params;
  const [mode, setMode] = useState<'view' | 'edit' | 'copy'>(editNow ? 'edit' : 'view');
  const logo = useLogo(template?.logoPath);
  const gate = useProGate();
  const title = template && mode !== 'copy' ? template.name : t('templates.create');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (logo.data === undefined) return <QueryFallback queries={[logo]} />;
  if (!template) {
    return (
      <TemplateForm
        isNew
        start={{ ...CLASSIC_TEMPLATE, name: t('templates.firstName') }}
        logo={null}
      />
    );
  }
  if (mode !== 'view') {
    const name = mode === 'copy' ? t('templates.copyName', { name: template.name }) : template.name;
    return <TemplateForm isNew={mode === 'copy'} start={{ ...template, name }} logo={logo.data} />;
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
