import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Button,
  Dialog,
  EmptyState,
  Header,
  Pill,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '@/Components/Common';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { SaveFailure } from '@/Components/Study/SaveFailure';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useWithCourse } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';
import { minutesFor } from '@/rules/testSession';

/** Between the two modules. As on test day, it gives away nothing about the first. */
export function SectionBreak({ result, onStopped }) {
  const { t } = useTranslation();
  const { tests } = useServices();
  const navigation = useNavigation();
  const withCourse = useWithCourse();
  const begin = useAction(() => tests.beginSecondModule(result.id));
  const stop = useAction(() => tests.stopAtBreak(result.id), onStopped);
  const [isStopping, setStopping] = useState(false);
  const minutes = minutesFor('module', result.timeFactor);
  const cancel = () => setStopping(false);

  return (
    <Screen>
      <Header title={t('exam.kinds.section.title')} onBack={navigation.goBack}>
        <GlobeButton />
      </Header>
      <ScreenBody>
        <EmptyState
          icon="cafe"
          title={t('exam.break.title')}
          message={t('exam.break.message', { minutes })}
        >
          {result.ranOutOfTime && <Pill icon="alarm" text={t('exam.result.ranOut')} />}
          {/* Away from where Submit was, so that a double tap cannot start the clock. */}
          <Button
            icon="play"
            title={t('exam.break.begin')}
            busy={begin.pending}
            onPress={() => withCourse(begin.run)}
          />
        </EmptyState>
      </ScreenBody>
      <ScreenFooter>
        {begin.error && <SaveFailure />}
        <Button tone="plain" title={t('exam.break.stop')} onPress={() => setStopping(true)} />
      </ScreenFooter>
      {isStopping && (
        <Dialog
          title={t('exam.break.stopTitle')}
          message={t('exam.break.stopMessage')}
          onClose={cancel}
        >
          {stop.error && <SaveFailure />}
          <Button title={t('exam.break.stopConfirm')} onPress={stop.run} />
          <Button tone="cream" title={t('common.cancel')} onPress={cancel} />
        </Dialog>
      )}
    </Screen>
  );
}
