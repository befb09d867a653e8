import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Card, Heading } from '../components/Layout';
import { Standalone } from '../components/Standalone';
import { Txt } from '../components/Txt';
import { space } from '../design/tokens';
import { t } from '../i18n';

export const Welcome = ({ onAccept }: { onAccept(): void }) => (
  <Standalone>
    <EmptyState icon="receipt" title={t('common.appName')} body={t('disclaimer.pitch')}>
      <Card style={{ padding: space.md, marginVertical: space.sm }}>
        <Heading>{t('disclaimer.title')}</Heading>
        <Txt color="soft">{t('disclaimer.text')}</Txt>
      </Card>
      <Button
        label={t('disclaimer.accept')}
        testID="disclaimer-accept"
        style={{ alignSelf: 'stretch' }}
        onPress={onAccept}
      />
    </EmptyState>
  </Standalone>
);
