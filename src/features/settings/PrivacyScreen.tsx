import { AppText } from '../../components/AppText';
import { Group } from '../../components/Layout';
import { Page } from '../../components/Page';
import { t } from '../../i18n';

export const PrivacyScreen = () => (
  <Page>
    {Object.values(t('privacy.sections', { returnObjects: true })).map(({ heading, body }) => (
      <Group key={heading} title={heading}>
        <AppText color="textMuted" selectable>
          {body}
        </AppText>
      </Group>
    ))}
  </Page>
);
