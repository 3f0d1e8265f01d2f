import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';

import { DownloadOffer } from '@/Components/Download/DownloadOffer';
import { guardScreen } from '@/Components/Navigation/ScreenGuard';
import { Celebrations } from '@/Components/Rewards/Celebrations';
import { usePackState } from '@/hooks/useCourse';
import { useDayChange } from '@/hooks/useDayChange';
import { useProfile } from '@/hooks/useProfile';
import { useWarmUp } from '@/hooks/useWarmUp';
import { colors } from '@/theme';

import { CalculatorScreen } from '../screens/CalculatorScreen';
import { DownloadScreen } from '../screens/DownloadScreen';
import { DrillScreen } from '../screens/DrillScreen';
import { LessonScreen } from '../screens/LessonScreen';
import { MistakesScreen } from '../screens/MistakesScreen';
import { UnitScreen } from '../screens/UnitScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const screenOptions = { headerShown: false, cardStyle: { flex: 1 }, cardShadowEnabled: false };

export function RootNavigator() {
  const hasProfile = useProfile(Boolean);
  const hasCourse = usePackState((state) => state.complete);
  const [isNewStudent, setIsNewStudent] = useState(false);
  if (!hasProfile && !isNewStudent) setIsNewStudent(true);
  const firstScreen = isNewStudent && !hasCourse ? 'Download' : 'Tabs';
  useDayChange();
  useWarmUp();

  return (
    <NavigationContainer key={hasProfile} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={hasProfile ? firstScreen : 'Welcome'}
        screenOptions={screenOptions}
        screenLayout={guardScreen}
      >
        {hasProfile ? (
          <>
            <Stack.Screen name="Download" component={DownloadScreen} />
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Unit" component={UnitScreen} />
            <Stack.Screen
              name="Lesson"
              component={LessonScreen}
              getId={({ params }) => params.lessonId}
            />
            <Stack.Screen name="Drill" component={DrillScreen} />
            <Stack.Screen name="Mistakes" component={MistakesScreen} />
            <Stack.Screen name="Calculator" component={CalculatorScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
      <DownloadOffer />
      <Celebrations />
    </NavigationContainer>
  );
}
