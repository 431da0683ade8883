import { Tabs } from 'expo-router/js-tabs';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useUser } from '@/state/session';
import { UnderTabBar } from './bottom-clearance';
import { TabBar } from './tab-bar';

// Off by default on the web, where the tabs behind would stay within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

export function TabsLayout() {
  const { t } = useTranslation();
  const isDriver = useUser()?.role === 'driver';
  const tab = (name, title, icon) => <Tabs.Screen name={name} options={{ title, icon }} />;
  return (
    <UnderTabBar value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Protected guard={!isDriver}>
          {tab('index', t('common.tabs.home'), CarTaxiFront)}
          {tab('saved-places', t('common.tabs.favourites'), Star)}
        </Tabs.Protected>
        <Tabs.Protected guard={isDriver}>
          {tab('driver/index', t('common.tabs.requests'), CarTaxiFront)}
          {tab('driver/profile', t('common.tabs.taxi'), IdCard)}
        </Tabs.Protected>
        {tab('history', t('common.tabs.history'), Clock)}
        {tab('settings', t('common.tabs.settings'), Settings)}
      </Tabs>
    </UnderTabBar>
  );
}
