import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import type { TabRoutes } from '../context/routes';
import { createThemedStyles, usePalette } from '../design/theme';
import { CustomerList } from '../features/customers';
import { ReceiptList } from '../features/receipts';
import { SettingsScreen } from '../features/settings';
import { TemplateList } from '../features/templates';
import { t } from '../i18n';
import { getHeaderOptions } from './headerOptions';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 64;

function TabIcon({ name, focused }: { name: IconName; focused: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.icon, focused && styles.active]}>
      <Icon name={name} color={focused ? 'onPrimaryContainer' : 'textMuted'} size={22} />
    </View>
  );
}

const tab = (key: 'receipts' | 'customers' | 'templates' | 'settings', icon: IconName) => ({
  title: t(`tabs.${key}`),
  tabBarButtonTestID: `tab-${key}`,
  tabBarIcon: ({ focused }: { focused: boolean }) => <TabIcon name={icon} focused={focused} />,
});

export function TabNavigator() {
  const palette = usePalette();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        ...getHeaderOptions(palette),
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.icon,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarAllowFontScaling: false,
      }}
    >
      <Tab.Screen name="Receipts" component={ReceiptList} options={tab('receipts', 'receipt')} />
      <Tab.Screen
        name="Customers"
        getComponent={() => CustomerList}
        options={tab('customers', 'customers')}
      />
      <Tab.Screen
        name="Templates"
        getComponent={() => TemplateList}
        options={tab('templates', 'template')}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={tab('settings', 'settings')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((palette) => ({
  icon: { width: 56, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  active: { backgroundColor: palette.primaryContainer },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600', marginTop: 2 },
}));
