import { StyleSheet } from 'react-native';

import { AppText, Card, Direction, Sheet } from '@/Components/Common';
import { Prose } from '@/Components/Math';
import { useTranslation } from '@/i18n';
import { directionOfText } from '@/i18n/bidi';
import { colors, radii, space } from '@/theme';

export function GlossarySheet({ words, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('language.glossary.title')} onClose={onClose}>
      <AppText variant="support" color={colors.softInk}>
        {t('language.glossary.note')}
      </AppText>
      {words.map(({ term, translation, meaning }) => (
        <Card key={term} style={styles.word}>
          <Direction direction={directionOfText(meaning)}>
            <AppText role="heading" variant="header">
              {term}
            </AppText>
            {translation !== term && (
              <AppText variant="bodyBold" color={colors.rustDark}>
                {translation}
              </AppText>
            )}
            <Prose text={meaning} />
          </Direction>
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  word: { padding: space.md, borderRadius: radii.prompt },
});
