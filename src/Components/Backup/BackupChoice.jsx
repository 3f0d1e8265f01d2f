import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, Notice } from '@/Components/Common';
import { useAction } from '@/hooks/useAction';
import { useBackupState, usePhoneSummary } from '@/hooks/useBackup';
import { useLargeText } from '@/hooks/useRoom';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';

import { BackupFailure } from './BackupFailure';
import { BackupSummary, ProgressOption } from './ProgressSummary';

const ICONS = { restore: 'cloud-download', damaged: 'alert-circle' };

/** Asks which progress to keep. It waits for its screen, so it never interrupts a lesson or test. */
export function BackupChoice() {
  const choice = useBackupState((state) => state.choice);
  return useIsFocused() && choice && <ChoiceDialog {...choice} />;
}

function situationOf(phone, backup) {
  if (!backup) return 'damaged';
  return phone?.hasProgress ? 'both' : 'restore';
}

function ChoiceDialog({ backup, isLinked }) {
  const { t } = useTranslation();
  const { keepPhone, keepBackup, dismissChoice } = useServices().backup;
  const keep = useAction((side) => (side === 'phone' ? keepPhone() : keepBackup()));
  const phone = usePhoneSummary();
  if (phone === undefined) return null;

  const situation = situationOf(phone, backup);
  return (
    <Dialog
      icon={ICONS[situation]}
      title={t(`backup.choice.${situation}Title`)}
      message={t(`backup.choice.${situation}Message`)}
      onClose={() => keep.pending || dismissChoice()}
    >
      {keep.error && <BackupFailure code={keep.error.code} />}
      {situation === 'both' && <SideBySide summaries={{ phone, backup }} keep={keep} />}
      {situation === 'restore' && (
        <>
          <BackupSummary summary={backup} />
          <Button
            title={t('backup.choice.restore')}
            busy={keep.pending}
            onPress={() => keep.run('backup')}
          />
        </>
      )}
      {situation === 'damaged' && phone && (
        <Button
          tone="red"
          title={t('backup.choice.replaceDamaged')}
          busy={keep.pending}
          onPress={() => keep.run('phone')}
        />
      )}
      <Button
        tone="cream"
        title={t(isLinked ? 'backup.choice.later' : 'common.cancel')}
        disabled={keep.pending}
        onPress={dismissChoice}
      />
    </Dialog>
  );
}

// Neither side starts picked, so no stray tap can throw progress away.
function SideBySide({ summaries, keep }) {
  const { t } = useTranslation();
  const isStacked = useLargeText();
  const [picked, setPicked] = useState(null);

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('backup.choice.bothTitle')}
        style={[styles.sides, isStacked && styles.stacked]}
      >
        {Object.entries(summaries).map(([side, summary]) => (
          <ProgressOption
            style={!isStacked && styles.half}
            key={side}
            side={side}
            summary={summary}
            picked={picked === side}
            disabled={keep.pending}
            onPress={() => setPicked(side)}
          />
        ))}
      </View>
      {picked && <Notice tone="accent" text={t(`backup.choice.warning.${picked}`)} />}
      <Button
        title={t(picked ? `backup.choice.keep.${picked}` : 'backup.choice.pickOne')}
        disabled={!picked}
        busy={keep.pending}
        onPress={() => keep.run(picked)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.sm },
  stacked: { flexDirection: 'column' },
  half: { flex: 1 },
});
