import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/EmptyState';
import { Card, Group } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { useTemplates } from '../../context/queries';
import { useStackNavigation } from '../../context/routes';
import { useProGate } from '../../context/useProGate';
import type { Template } from '../../domain/records';
import { t } from '../../i18n';

export function TemplateList() {
  const stack = useStackNavigation();
  const gate = useProGate();
  const templates = useTemplates();
  if (!templates.data) return <QueryFallback queries={[templates]} />;

  const rows = (shown: Template[]) => (
    <Card flush>
      {shown.map((template, index) => (
        <ListRow
          key={template.id}
          icon={template.logoPath ? 'logo' : 'template'}
          testID="template-row"
          first={index === 0}
          title={template.name}
          caption={[t(`templates.about.${template.layout}`)]}
          onPress={() => stack.navigate('Template', { template })}
        />
      ))}
    </Card>
  );
  const own = templates.data.filter(({ builtIn }) => !builtIn);

  return (
    <Page>
      <Group title={t('templates.starters')}>
        {rows(templates.data.filter(({ builtIn }) => builtIn))}
      </Group>
      <Group title={t('templates.yours')}>
        {own.length ? rows(own) : <AppText color="textMuted">{t('templates.yoursHint')}</AppText>}
        <Button
          kind="tonal"
          icon="add"
          label={t('templates.create')}
          testID="new-template"
          {...gate(() => stack.navigate('Template', {}))}
        />
      </Group>
    </Page>
  );
}
