import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Header,
  Icon,
  IconTile,
  Screen,
  ScreenBody,
  ScreenFooter,
  SegmentedControl,
} from '@/Components/Common';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { TestLanguage } from '@/Components/Language/TestLanguage';
import { SaveFailure } from '@/Components/Study/SaveFailure';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useTestHistory } from '@/hooks/useStored';
import { useTranslation } from '@/i18n';
import { TIME_FACTORS } from '@/rules/testSession';
import { colors, space } from '@/theme';

import { KIND_ICONS, describeSize } from './kinds';

const RULE_ICONS = { tools: 'calculator-outline', flags: 'flag-outline', clock: 'timer-outline' };

export function TestIntro({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const start = useAction(useServices().tests.start);
  const [chosenFactor, setChosenFactor] = useState();
  const lastTest = useTestHistory()?.[0];
  const timeFactor = chosenFactor ?? lastTest?.timeFactor ?? 1;
  const timeOptions = TIME_FACTORS.map((factor) => ({
    value: factor,
    title: factor === 1 ? t('exam.start.standardTime') : t('exam.start.timeFactor', { factor }),
  }));

  return (
    <Screen>
      <Header title={t(`exam.kinds.${kind}.title`)} onBack={navigation.goBack}>
        <GlobeButton />
      </Header>
      <ScreenBody>
        <Card tone="cream" style={styles.hero}>
          <IconTile round icon={KIND_ICONS[kind]} size={56} />
          <AppText variant="title" centered>
            {describeSize(t, kind, timeFactor)}
          </AppText>
          <AppText color={colors.softInk} centered>
            {t(`exam.kinds.${kind}.about`)}
          </AppText>
        </Card>
        <View style={styles.time}>
          <AppText variant="label">{t('exam.start.time')}</AppText>
          <SegmentedControl
            label={t('exam.start.time')}
            options={timeOptions}
            value={timeFactor}
            onChange={setChosenFactor}
          />
          <AppText variant="support" color={colors.softInk}>
            {t('exam.start.timeHelp')}
          </AppText>
        </View>
        <TestLanguage />
        <Card>
          {Object.entries(RULE_ICONS).map(([rule, icon]) => (
            <View key={rule} style={styles.rule}>
              <Icon name={icon} size={22} color={colors.rust} />
              <AppText variant="support" style={styles.ruleText}>
                {t(`exam.start.${rule}`)}
              </AppText>
            </View>
          ))}
        </Card>
      </ScreenBody>
      <ScreenFooter>
        {start.error && <SaveFailure />}
        <Button
          title={t('exam.start.begin')}
          busy={start.pending}
          onPress={() => start.run({ kind, timeFactor })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm },
  time: { gap: space.sm },
  rule: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  ruleText: { flex: 1 },
});
