import { useState } from 'react';

import {
  AppText,
  Button,
  Header,
  Screen,
  ScreenBody,
  ScreenFooter,
  SegmentedControl,
} from '@/Components/Common';
import { Forecast } from '@/Components/Plan/Forecast';
import { MonthCalendar } from '@/Components/Plan/MonthCalendar';
import { useScrollIntoView } from '@/Components/Question/useScrollIntoView';
import { SaveFailure } from '@/Components/Study/SaveFailure';
import { useStudyPlan, useToday } from '@/hooks/useAdvice';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { MINUTES_A_DAY_CHOICES } from '@/rules/advice/pace';
import { colors } from '@/theme';

/** Each choice is saved as it is made. */
export function PlanScreen({ navigation }) {
  const { t, formatNumber } = useTranslation();
  const { advice } = useServices();
  const { today, testDate, minutesPerDay } = useStudyPlan();
  const [opening] = useState({ testDate, minutesPerDay });
  const [plan, setPlan] = useState(opening);
  const [unsaved, setUnsaved] = useState(false);
  const { scrollProps, scrollIntoView } = useScrollIntoView();
  const pace = useToday()?.pace;

  function change(changes) {
    const changed = { ...plan, ...changes };
    setPlan(changed);
    advice.savePlan(changed).then(
      () => setUnsaved(false),
      () => setUnsaved(true),
    );
  }

  return (
    <Screen>
      <Header title={t('plan.settings.title')} onBack={navigation.goBack} />
      <ScreenBody {...scrollProps}>
        <AppText variant="support" color={colors.softInk}>
          {t('plan.settings.about')}
        </AppText>
        <AppText role="heading" variant="title">
          {t('plan.settings.minutes')}
        </AppText>
        <SegmentedControl
          label={t('plan.settings.minutes')}
          options={[
            { value: null, title: t('plan.settings.noGoal') },
            ...MINUTES_A_DAY_CHOICES.map((value) => ({ value, title: formatNumber(value) })),
          ]}
          value={plan.minutesPerDay}
          onChange={(minutes) => change({ minutesPerDay: minutes })}
        />
        <AppText role="heading" variant="title">
          {t('plan.settings.date')}
        </AppText>
        <MonthCalendar
          today={today}
          value={plan.testDate}
          moduleDates={pace?.moduleDates ?? []}
          onChange={(date) => change({ testDate: date })}
        />
        {pace && <Forecast pace={pace} onLayout={plan === opening ? undefined : scrollIntoView} />}
        {pace && (
          <Button
            compact
            tone="plain"
            title={t('plan.settings.clearDate')}
            onPress={() => change({ testDate: null })}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        {unsaved && <SaveFailure onRetry={() => change({})} />}
        <Button title={t('common.done')} onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}
