import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Icon, ScreenBody, ScreenFooter } from '@/Components/Common';
import { LanguageTools } from '@/Components/Language/LanguageTools';
import { Prose } from '@/Components/Math';
import { SaveFailure } from '@/Components/Study/SaveFailure';
import { useReaderFocus } from '@/hooks/useReaderFocus';
import { useTranslation } from '@/i18n';
import { colors, radii, space } from '@/theme';

export function ReviewStep({ points, finish }) {
  const { t } = useTranslation();
  const heading = useReaderFocus();

  return (
    <>
      <ScreenBody>
        <AppText ref={heading} role="heading" variant="section">
          {t('lesson.remember')}
        </AppText>
        {points.map(({ text, trap }) => (
          <Card key={text} tone={trap ? 'accent' : 'plain'} style={styles.point}>
            <Icon
              name={trap ? 'warning' : 'checkmark-circle'}
              color={trap ? colors.rustDark : colors.green}
            />
            <View style={styles.words}>
              {trap && (
                <AppText variant="eyebrow" color={colors.rustDark}>
                  {t('lesson.trap')}
                </AppText>
              )}
              <Prose text={text} variant="body" />
            </View>
          </Card>
        ))}
        <LanguageTools prose={points.map(({ text }) => text).join('\n')} />
      </ScreenBody>
      <ScreenFooter>
        {finish.error && <SaveFailure />}
        <Button tone="green" title={t('lesson.finish')} onPress={() => finish.run()} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radii.prompt },
  words: { flex: 1, gap: 2 },
});
