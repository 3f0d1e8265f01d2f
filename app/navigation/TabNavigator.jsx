import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BackupChoice } from '@/Components/Backup/BackupChoice';
import { guardScreen } from '@/Components/Navigation/ScreenGuard';
import { TabBar } from '@/Components/Navigation/TabBar';

import { LearnScreen } from '../screens/LearnScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { TestsScreen } from '../screens/TestsScreen';

const Tab = createBottomTabNavigator();
const screenOptions = { headerShown: false };
const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={screenOptions} screenLayout={guardScreen}>
        <Tab.Screen name="Learn" component={LearnScreen} />
        <Tab.Screen name="Practice" component={PracticeScreen} />
        <Tab.Screen name="Tests" component={TestsScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <BackupChoice />
    </>
  );
}
