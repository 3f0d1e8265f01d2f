import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { Freeze } from 'react-freeze';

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
const layOutTab = (screen) => <Resting name={screen.route.name}>{guardScreen(screen)}</Resting>;

/** A tab that is not selected is not redrawn, say for a new language, until it is. */
function Resting({ name, children }) {
  const isSelected = useNavigationState(({ routes, index }) => routes[index].name === name);
  return <Freeze freeze={!isSelected}>{children}</Freeze>;
}

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={screenOptions} screenLayout={layOutTab}>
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
