import { StyleSheet } from 'react-native';

import { AppText, Key } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, lips, radii, space } from '@/theme';

import { pointText } from './pointText';
import { useShownWindow } from './useGraph';
import { useKeyPoints } from './useKeyPoints';

const MOST_LISTED = 20;

/** The key points in view, for reading them without touching the plot. */
export function KeyPointList({ scene, size, onTrace }) {
  const { t } = useTranslation();
  const shown = useShownWindow(size);
  const { points } = useKeyPoints(scene, shown);

  return (
    <>
      {points.slice(0, MOST_LISTED).map((point, index) => {
        const [kind, place] = [t(`calculator.points.${point.kind}`), pointText(point, shown, t)];
        return (
          <Key
            key={index}
            label={`${kind} ${place}`}
            lip={lips.small}
            radius={radii.small}
            onPress={() => onTrace(point)}
            faceStyle={styles.point}
          >
            <AppText variant="support" color={colors.softInk}>
              {kind}
            </AppText>
            <AppText variant="label" dir="ltr" style={styles.place}>
              {place}
            </AppText>
          </Key>
        );
      })}
      <AppText variant="support" color={colors.softInk} centered>
        {t(points.length > MOST_LISTED ? 'calculator.points.tooMany' : 'calculator.points.inView')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  point: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  place: { flexShrink: 1, writingDirection: 'ltr' },
});
