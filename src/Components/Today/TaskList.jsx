import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useTranslation } from '@/i18n';
import { colors, radii, space } from '@/theme';

import { TaskKey } from './TaskKey';

const NARROW_SCREEN = 385;
// Room for three tasks is kept from the first paint, so that nothing moves when they arrive.
const HEIGHTS = { narrow: 296, usual: 260 };

/** `tasks` is undefined while they are being worked out. */
export function TaskList({ tasks, isFirstVisit }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const minHeight = (width < NARROW_SCREEN ? HEIGHTS.narrow : HEIGHTS.usual) * fontScale;

  function actionFor(task, index) {
    if (task.paused) return t('learn.continueLesson');
    if (task.isExtra) return t('plan.today.extra');
    if (index > 0) return t('plan.today.then');
    return t(isFirstVisit ? 'learn.startHere' : 'learn.upNext');
  }

  return (
    <View aria-busy={!tasks} style={[styles.list, { minHeight }]}>
      {!tasks && <View style={styles.blank} />}
      {tasks?.map((task, index) => (
        <TaskKey
          key={index}
          task={task}
          action={actionFor(task, index)}
          leads={index === 0}
          style={index === 0 ? styles.lead : styles.follower}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  blank: { flexGrow: 1, borderRadius: radii.control, backgroundColor: colors.cream2 },
  lead: { flexGrow: 2 },
  follower: { flexGrow: 1 },
});
