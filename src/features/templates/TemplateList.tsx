import { Button } from '../../components/Button';
import { Unread } from '../../components/EmptyState';
import { Card, Group } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Txt } from '../../components/Txt';
import { useTemplates } from '../../context/queries';
import { useStack } from '../../context/routes';
import { useProGate } from '../../context/useTask';
import type { Template } from '../../domain/records';
import { t } from '../../i18n';

export function TemplateList() {
  const stack = useStack();
  const gate = useProGate();
  const templates = useTemplates();
  if (!templates.data) return <Unread queries={[templates]} />;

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
        {own.length ? rows(own) : <Txt color="soft">{t('templates.yoursHint')}</Txt>}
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
