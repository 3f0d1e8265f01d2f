import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Key } from '@/Components/Common';
import { colors, lips, space, tones } from '@/theme';

export const LanguageRow = memo(function LanguageRow(props) {
  const { tag, ownName, englishName, isChosen, onChoose } = props;
  const hasTwoNames = ownName !== englishName;

  return (
    <Key
      testID={`language:${tag}`}
      role="radio"
      label={hasTwoNames ? `${ownName}, ${englishName}` : ownName}
      aria-checked={isChosen}
      tone={isChosen ? 'picked' : 'plain'}
      lip={lips.small}
      onPress={() => onChoose(tag)}
      faceStyle={styles.face}
    >
      <View style={styles.names}>
        <AppText variant="label">{ownName}</AppText>
        {hasTwoNames && (
          <AppText variant="support" color={colors.softInk}>
            {englishName}
          </AppText>
        )}
      </View>
      {isChosen && <Icon name="checkmark-circle" size={22} color={tones.picked.edge} />}
    </Key>
  );
});

const styles = StyleSheet.create({
  face: {
    minHeight: 50,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
