import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { IconButton } from '../components/Button';
import { TapGuard } from '../components/TapGuard';
import type { StackRoutes } from '../context/routes';
import { usePalette } from '../design/theme';
import type { UnsavedWork } from '../domain/store';
import { CustomerForm } from '../features/customers';
import { EditorScreen, RecoveryPrompt } from '../features/editor';
import { ExportScreen } from '../features/export';
import { PreviewScreen } from '../features/preview';
import { ReceiptDetail } from '../features/receipts';
import {
  BusinessForm,
  DefaultsForm,
  NumberingForm,
  PrivacyScreen,
  WordingForm,
} from '../features/settings';
import { TemplateScreen } from '../features/templates';
import { PurchaseConfirmation } from '../features/upgrade';
import { t } from '../i18n';
import { getHeaderOptions } from './headerOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator({ unsavedWork }: { unsavedWork: UnsavedWork | null }) {
  const palette = usePalette();
  const colors = {
    primary: palette.primary,
    background: palette.background,
    card: palette.surface,
    text: palette.text,
    border: palette.border,
    notification: palette.error,
  };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <StatusBar style={Platform.OS === 'ios' ? 'auto' : 'light'} />
      <Stack.Navigator
        layout={({ state, children }) => (
          <TapGuard contentKey={state.routes[state.index]?.key}>{children}</TapGuard>
        )}
        screenOptions={({ navigation }) => ({
          ...getHeaderOptions(palette),
          headerBackButtonDisplayMode: 'minimal',
          // Its long-press menu would skip the question about unsaved changes.
          headerBackButtonMenuEnabled: false,
          // Phones draw their own. The one for web is too small for a thumb.
          headerLeft: Platform.select({
            web: () => (
              <IconButton
                icon="back"
                color="headerAction"
                label={t('common.back')}
                testID="back"
                onPress={navigation.goBack}
              />
            ),
          }),
        })}
      >
        <Stack.Screen name="Tabs" options={{ headerShown: false }}>
          {() => (
            <>
              <TabNavigator />
              <PurchaseConfirmation />
              <RecoveryPrompt unsavedWork={unsavedWork} />
            </>
          )}
        </Stack.Screen>
        {/* getComponent leaves a screen's code unread until it is first opened. */}
        <Stack.Screen
          name="Editor"
          getComponent={() => EditorScreen}
          options={{ title: t('common.receipt') }}
        />
        <Stack.Screen
          name="Detail"
          getComponent={() => ReceiptDetail}
          options={{ title: t('common.receipt') }}
        />
        <Stack.Screen
          name="Preview"
          getComponent={() => PreviewScreen}
          options={{ title: t('preview.title') }}
        />
        <Stack.Screen
          name="Customer"
          getComponent={() => CustomerForm}
          options={{ title: t('field.customer') }}
        />
        <Stack.Screen
          name="Template"
          getComponent={() => TemplateScreen}
          options={{ title: t('field.template') }}
        />
        <Stack.Screen
          name="Export"
          getComponent={() => ExportScreen}
          options={{ title: t('exports.title') }}
        />
        <Stack.Screen
          name="Business"
          getComponent={() => BusinessForm}
          options={{ title: t('settings.business') }}
        />
        <Stack.Screen
          name="Numbering"
          getComponent={() => NumberingForm}
          options={{ title: t('settings.numbering') }}
        />
        <Stack.Screen
          name="Defaults"
          getComponent={() => DefaultsForm}
          options={{ title: t('settings.defaults') }}
        />
        <Stack.Screen
          name="Wording"
          getComponent={() => WordingForm}
          options={{ title: t('settings.wordingShort') }}
        />
        <Stack.Screen
          name="Privacy"
          getComponent={() => PrivacyScreen}
          options={{ title: t('privacy.title') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
