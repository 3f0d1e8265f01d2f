import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useWriting } from '@/Components/Common';
import { DownloadOffer } from '@/Components/Download/DownloadOffer';
import { guardScreen } from '@/Components/Navigation/ScreenGuard';
import { Celebrations } from '@/Components/Rewards/Celebrations';
import { useTestClock } from '@/hooks/useActiveTest';
import { usePackState } from '@/hooks/useCourse';
import { useDayChange } from '@/hooks/useDayChange';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useWarmUp } from '@/hooks/useWarmUp';
import { testIdOf } from '@/rules/testSession';
import { colors } from '@/theme';

import { CalculatorScreen } from '../screens/CalculatorScreen';
import { DownloadScreen } from '../screens/DownloadScreen';
import { DrillScreen } from '../screens/DrillScreen';
import { LessonScreen } from '../screens/LessonScreen';
import { LevelCheckScreen } from '../screens/LevelCheckScreen';
import { MistakesScreen } from '../screens/MistakesScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { QuestionSetScreen } from '../screens/QuestionSetScreen';
import { TestReviewScreen } from '../screens/TestReviewScreen';
import { TestScreen } from '../screens/TestScreen';
import { UnitScreen } from '../screens/UnitScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const screenOptions = { headerShown: false, cardStyle: { flex: 1 }, cardShadowEnabled: false };
const stillScreenOptions = { ...screenOptions, animation: 'none' };
const resuming = (session) => ({
  routes: [
    { name: 'Tabs', params: { screen: 'Tests' } },
    { name: 'Test', params: { testId: testIdOf(session) } },
  ],
});

export function RootNavigator() {
  const { direction } = useWriting();
  const reducedMotion = useReducedMotion();
  const hasProfile = useProfile(Boolean);
  const hasCourse = usePackState((state) => state.complete);
  const [isNewStudent, setIsNewStudent] = useState(false);
  if (!hasProfile && !isNewStudent) setIsNewStudent(true);
  const firstScreen = isNewStudent && !hasCourse ? 'Download' : 'Tabs';
  const { session: activeTest } = useServices().tests.store.getState();
  useTestClock();
  useDayChange();
  useWarmUp();

  return (
    <NavigationContainer
      key={hasProfile}
      theme={theme}
      direction={direction}
      initialState={activeTest ? resuming(activeTest) : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={hasProfile ? firstScreen : 'Welcome'}
        screenOptions={reducedMotion ? stillScreenOptions : screenOptions}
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
            <Stack.Screen name="QuestionSet" component={QuestionSetScreen} />
            <Stack.Screen name="LevelCheck" component={LevelCheckScreen} />
            <Stack.Screen name="Plan" component={PlanScreen} />
            <Stack.Screen name="Test" component={TestScreen} />
            <Stack.Screen name="TestReview" component={TestReviewScreen} />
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
