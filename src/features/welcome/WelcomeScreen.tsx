import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CenteredScreen } from '../../components/CenteredScreen';
import { EmptyState } from '../../components/EmptyState';
import { Card, Heading } from '../../components/Layout';
import { space } from '../../design/tokens';
import { t } from '../../i18n';

export const WelcomeScreen = ({ onAccept }: { onAccept(): void }) => (
  <CenteredScreen>
    <EmptyState icon="receipt" title={t('common.appName')} body={t('disclaimer.pitch')}>
      <Card style={{ padding: space.md, marginVertical: space.sm }}>
        <Heading>{t('disclaimer.title')}</Heading>
        <AppText color="textMuted">{t('disclaimer.text')}</AppText>
      </Card>
      <Button
        label={t('disclaimer.accept')}
        testID="disclaimer-accept"
        style={{ alignSelf: 'stretch' }}
        onPress={onAccept}
      />
    </EmptyState>
  </CenteredScreen>
);
