import { AppText } from '../../components/AppText';
import { Column, Group } from '../../components/Layout';
import { Page } from '../../components/Page';
import { t } from '../../i18n';

export const PrivacyScreen = () => (
  <Page>
    {/* Focusable, so that a keyboard can scroll a page with no control on it. */}
    <Column gap="md" tabIndex={0}>
      {Object.values(t('privacy.sections', { returnObjects: true })).map(({ heading, body }) => (
        <Group key={heading} title={heading}>
          <AppText color="textMuted" selectable>
            {body}
          </AppText>
        </Group>
      ))}
    </Column>
  </Page>
);
