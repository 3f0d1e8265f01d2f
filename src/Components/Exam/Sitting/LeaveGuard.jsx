import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Dialog } from '@/Components/Common';
import { SaveFailure } from '@/Components/Study/SaveFailure';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

/** Asks before any way of leaving. A test begun by accident can be discarded while it is blank. */
export function LeaveGuard({ isBlank }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discard = useAction(useServices().tests.discard);
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  const stay = () => setLeaving(null);

  function leave() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }

  if (!leaving) return null;
  return (
    <Dialog
      icon="timer-outline"
      title={t('exam.leave.title')}
      message={t('exam.leave.message')}
      onClose={stay}
    >
      {discard.error && <SaveFailure />}
      <Button title={t('exam.leave.stay')} onPress={stay} />
      <Button tone="cream" title={t('exam.leave.leave')} onPress={leave} />
      {isBlank && (
        <Button
          compact
          tone="wrong"
          icon="trash-outline"
          title={t('exam.leave.discard')}
          onPress={discard.run}
        />
      )}
    </Dialog>
  );
}
