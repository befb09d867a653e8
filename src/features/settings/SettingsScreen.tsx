import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/Chips';
import { Card, Group, TwoColumns } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useOverlays } from '../../context/overlays';
import { useSettings, useTemplates } from '../../context/queries';
import { useStackNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useProGate } from '../../context/useProGate';
import { useTask } from '../../context/useTask';
import { THEMES } from '../../domain/records';
import { getDefaultTaxRate } from '../../domain/taxRate';
import { t } from '../../i18n';
import { LANGUAGE_NAMES } from '../../i18n/print';
import { DataSettings } from '../backup';
import { usePurchase } from '../upgrade';
import { useNextNumber } from './useNextNumber';

const THEME_CHOICES = THEMES.map((value) => ({
  value,
  label: t(`settings.themes.${value}`),
  testID: `theme-${value}`,
}));

function ProSettings() {
  const { isPro } = useSettings();
  const { toast, openUpgrade } = useOverlays();
  const { running, start } = usePurchase((message) => message && toast(message));
  if (isPro) return <Notice tone="good" icon="pro" text={t('pro.active')} testID="pro-active" />;
  return (
    <Card flush>
      <ListRow
        first
        icon="pro"
        tone="good"
        title={t('pro.title')}
        caption={[t('pro.pitch')]}
        testID="get-pro"
        onPress={() => void openUpgrade()}
      />
      <ListRow
        icon="retry"
        title={t('pro.restore')}
        testID="restore-pro"
        busy={running !== null}
        onPress={() => start('restore')}
      />
    </Card>
  );
}

function ReceiptSettings() {
  const settings = useSettings();
  const { formats } = useServices();
  const stack = useStackNavigation();
  const gate = useProGate();
  const nextNumber = useNextNumber(settings);
  const own = useTemplates().data?.filter(({ builtIn }) => !builtIn) ?? [];
  const template = own.find(({ logoPath }) => logoPath) ?? own[0];
  return (
    <Group title={t('settings.receipts')}>
      <Card flush>
        <ListRow
          first
          icon="business"
          title={t('settings.business')}
          caption={[settings.business.name || t('settings.businessHint')]}
          testID="business-setting"
          onPress={() => stack.navigate('Business')}
        />
        <ListRow
          icon="logo"
          title={t('templates.logo')}
          caption={[template?.name ?? t('settings.logoHint')]}
          testID="logo-setting"
          {...gate(() => stack.navigate('Template', { template, editNow: true }))}
        />
        <ListRow
          icon="number"
          title={t('settings.numbering')}
          caption={[nextNumber]}
          testID="numbering-setting"
          onPress={() => stack.navigate('Numbering')}
        />
        <ListRow
          icon="defaults"
          title={t('settings.defaults')}
          caption={[
            settings.defaultCurrency,
            `${settings.taxName || t('totals.tax')} ${formats.taxRate(getDefaultTaxRate(settings))}`,
            settings.paymentMethods.join(', '),
          ]}
          testID="defaults-setting"
          onPress={() => stack.navigate('Defaults')}
        />
        <ListRow
          icon="language"
          title={t('settings.wording')}
          caption={[LANGUAGE_NAMES[settings.language], settings.receiptTitle, settings.taxIdLabel]}
          testID="wording-setting"
          onPress={() => stack.navigate('Wording')}
        />
      </Card>
    </Group>
  );
}

function ThemeSetting() {
  const { store } = useServices();
  const task = useTask<'theme'>();
  return (
    <Group title={t('settings.theme')}>
      <ChipGroup
        label={t('settings.theme')}
        hideLabel
        options={THEME_CHOICES}
        value={useSettings().theme}
        onSelect={(theme) => task.run('theme', () => store.updateSettings({ theme }))}
      />
    </Group>
  );
}

function About() {
  const stack = useStackNavigation();
  return (
    <Group title={t('settings.about')}>
      <Card flush>
        <ListRow
          first
          icon="privacy"
          title={t('privacy.title')}
          caption={[t('privacy.hint')]}
          testID="privacy-setting"
          onPress={() => stack.navigate('Privacy')}
        />
      </Card>
      <AppText kind="caption" color="textMuted">
        {t('disclaimer.text')}
      </AppText>
    </Group>
  );
}

export const SettingsScreen = () => (
  <Page wide>
    <TwoColumns
      first={
        <>
          <ProSettings />
          <ReceiptSettings />
          <ThemeSetting />
        </>
      }
      second={
        <>
          <DataSettings />
          <About />
        </>
      }
    />
  </Page>
);
