import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconTile, Key } from '@/Components/Common';
import { useLargeText } from '@/hooks/useRoom';
import { useTranslation } from '@/i18n';
import { colors, lips, space } from '@/theme';

import { useTasks } from './useTasks';

/** One thing to do. The one that `leads` is the screen's main action; `action` says when to do it. */
export function TaskKey({ task, action, leads, style }) {
  const { t } = useTranslation();
  const { icon, title, reason, open } = useTasks()(task);
  const time = t('common.minutes', { minutes: task.minutes });
  const layout = useLargeText() ? stacked : beside;
  const keyProps = {
    testID: `task:${task.kind}`,
    label: t('plan.today.taskLabel', { action, title, time, reason }),
    onPress: open,
    style,
    faceStyle: [styles.face, layout.face],
  };

  return leads ? (
    <Key tone="rust" {...keyProps}>
      <View style={layout.words}>
        <AppText variant="eyebrow" color={colors.rustTint}>
          {action}
        </AppText>
        <AppText variant="header" color={colors.white}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.white}>
          {reason}
        </AppText>
      </View>
      <View style={layout.side}>
        <IconTile round icon="play" size={40} />
        <AppText variant="captionBold" color={colors.white}>
          {time}
        </AppText>
      </View>
    </Key>
  ) : (
    <Key lip={lips.small} {...keyProps}>
      <View style={layout.words}>
        <AppText variant="supportBold">
          {task.isExtra ? t('learn.continueLabel', { action, title }) : title}
        </AppText>
        <AppText variant="caption" color={colors.softInk}>
          {reason}
        </AppText>
      </View>
      <View style={layout.side}>
        <Icon name={icon} size={18} color={colors.rust} />
        <AppText variant="captionBold" color={colors.softInk}>
          {time}
        </AppText>
      </View>
    </Key>
  );
}

const styles = StyleSheet.create({
  face: { gap: space.xs, paddingStart: space.md, paddingEnd: space.sm, paddingVertical: 6 },
});

const beside = StyleSheet.create({
  face: { flexDirection: 'row' },
  words: { flex: 1 },
  side: { minWidth: 44, alignItems: 'center', gap: 2 },
});

const stacked = StyleSheet.create({
  face: { alignItems: 'stretch' },
  side: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
