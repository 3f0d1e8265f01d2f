import { useState } from 'react';

import { Button, Dialog, Notice, TextField } from '@/Components/Common';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { folded } from '@/i18n/typedText';

export function DeleteAccount({ profile }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Button
        compact
        tone="wrong"
        icon="trash-outline"
        title={t('profile.delete.open')}
        onPress={() => setOpen(true)}
      />
      {open && <DeleteDialog profile={profile} onClose={() => setOpen(false)} />}
    </>
  );
}

function DeleteDialog({ profile, onClose }) {
  const { t } = useTranslation();
  const deletion = useAction(useServices().deletion.deleteEverything);
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const word = t('profile.delete.word');
  const isConfirmed = folded(typed) === folded(word);

  function submit() {
    setSubmitted(true);
    if (isConfirmed) deletion.run();
  }

  return (
    <Dialog
      icon="warning"
      tone="wrong"
      title={t('profile.delete.title')}
      message={t(profile.remoteUserId ? 'profile.delete.linked' : 'profile.delete.unlinked')}
      onClose={onClose}
    >
      {Boolean(profile.signedOut) && <Notice tone="accent" text={t('profile.delete.signedOut')} />}
      <TextField
        label={t('profile.delete.label', { word })}
        error={submitted && !isConfirmed && t('profile.delete.mismatch', { word })}
        autoCapitalize="characters"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      {deletion.error && <Notice text={t('profile.delete.failed')} />}
      <Button
        tone="red"
        title={t('profile.delete.confirm')}
        disabled={!isConfirmed}
        busy={deletion.pending}
        onPress={submit}
      />
      <Button
        tone="cream"
        title={t('common.cancel')}
        disabled={deletion.pending}
        onPress={onClose}
      />
    </Dialog>
  );
}
