import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/EmptyState';
import { Card, Group } from '../../components/Layout';
import { Page } from '../../components/Page';
import { useTemplates } from '../../context/queries';
import { useStackNavigation } from '../../context/routes';
import { useProGate } from '../../context/useProGate';
import type { Template } from '../../domain/records';
import { t } from '../../i18n';
import { TemplateRow } from './TemplateRow';

export function TemplateList() {
  const stack = useStackNavigation();
  const gate = useProGate();
  const templates = useTemplates();
  if (!templates.data) return <QueryFallback queries={[templates]} />;

  const renderRows = (shown: Template[]) => (
    <Card flush>
      {shown.map((template, index) => (
        <TemplateRow
          key={template.id}
          template={template}
          first={index === 0}
          onPress={() => stack.navigate('Template', { template })}
        />
      ))}
    </Card>
  );
  const own = templates.data.filter(({ builtIn }) => !builtIn);

  return (
    <Page>
      <Group title={t('templates.starters')}>
        {renderRows(templates.data.filter(({ builtIn }) => builtIn))}
      </Group>
      <Group title={t('templates.yours')}>
        {own.length ? (
          renderRows(own)
        ) : (
          <AppText color="textMuted">{t('templates.yoursHint')}</AppText>
        )}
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
