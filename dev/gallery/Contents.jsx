import { StyleSheet, View } from 'react-native';

import { AppText, Card, ScreenBody } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

const linkTo = (id) => ({ role: 'link', href: `?gallery=${id}`, color: colors.blueDark });

export function Contents({ course }) {
  const { t } = useTranslation();
  const { units, lessons } = course.catalogue;

  const lessonLinks = ({ id, titleKey }) => (
    <View key={id}>
      <AppText variant="label" {...linkTo(id)}>
        {t(titleKey)}
      </AppText>
      <View style={styles.templates}>
        {course.lesson(id).templateIds.map((templateId) => (
          <AppText key={templateId} variant="support" {...linkTo(templateId)}>
            {templateId.slice(id.length + 1)}
          </AppText>
        ))}
      </View>
    </View>
  );

  return (
    <ScreenBody>
      {units.map((unit) => (
        <Card key={unit.id}>
          <AppText role="heading" variant="section">
            {t(unit.titleKey)}
          </AppText>
          {lessons.filter((lesson) => lesson.unitId === unit.id).map(lessonLinks)}
        </Card>
      ))}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  templates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
