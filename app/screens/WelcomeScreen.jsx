import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DeletionNotice } from '@/Components/Backup/DeletionNotice';
import { RestoreButton } from '@/Components/Backup/RestoreButton';
import { AppText, Button, Screen, ScreenFooter, TextField } from '@/Components/Common';
import { SaveFailure } from '@/Components/Study/SaveFailure';
import { AgeQuestion } from '@/Components/Welcome/AgeQuestion';
import { WelcomeBanner } from '@/Components/Welcome/WelcomeBanner';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { USERNAME_LENGTH, readUsername } from '@/rules/username';
import { colors, column, radii, space } from '@/theme';

export function WelcomeScreen() {
  const { t, language } = useTranslation();
  const create = useAction(useServices().profile.create);
  const [oldEnough, setOldEnough] = useState();
  const [typedName, setTypedName] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const [ageRequired, setAgeRequired] = useState(false);
  const { username, code, character } = readUsername(typedName);
  const { min, max } = USERNAME_LENGTH;

  function submit() {
    setSubmitted(true);
    if (oldEnough && username) create.run({ username, language });
  }

  return (
    <Screen style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <WelcomeBanner />
        <View style={styles.sheet}>
          <View style={styles.form}>
            <AppText role="heading" variant="hero">
              {t('welcome.title')}
            </AppText>
            <DeletionNotice />
            <AgeQuestion
              oldEnough={oldEnough}
              onChange={setOldEnough}
              required={submitted || ageRequired}
            />
            {oldEnough !== false && (
              <>
                <TextField
                  label={t('welcome.username.label')}
                  help={t('welcome.username.help', { min, count: max })}
                  error={
                    submitted &&
                    code &&
                    t(`welcome.username.${code}`, {
                      count: code === 'short' ? min : max,
                      character,
                    })
                  }
                  value={typedName}
                  onChangeText={setTypedName}
                  onSubmitEditing={submit}
                  enterKeyHint="go"
                />
                {create.error && <SaveFailure />}
                <Button title={t('welcome.start')} onPress={submit} />
                <RestoreButton oldEnough={oldEnough} onAgeMissing={() => setAgeRequired(true)} />
              </>
            )}
          </View>
          <ScreenFooter>
            <AppText variant="caption" color={colors.softInk} centered>
              {t('common.trademark')}
            </AppText>
          </ScreenFooter>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.rust },
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    marginTop: -radii.dialog,
    borderTopStartRadius: radii.dialog,
    borderTopEndRadius: radii.dialog,
    backgroundColor: colors.page,
  },
  form: { ...column, flexGrow: 1, gap: space.lg, padding: space.gutter },
});
