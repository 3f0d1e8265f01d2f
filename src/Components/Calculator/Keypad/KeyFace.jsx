import { StyleSheet } from 'react-native';

import { AppText, Icon } from '@/Components/Common';
import { fonts, tones } from '@/theme';

export function KeyFace({ face, icon, raised, lowered, tone }) {
  const { ink } = tones[tone];
  if (icon) return <Icon name={icon} size={22} color={ink} />;

  const script = raised ?? lowered;
  // A key cannot grow, so its text does not either.
  const text = { color: ink, allowFontScaling: false };
  return (
    <>
      <AppText variant="choice" style={(face.length > 2 || face === 'ln') && styles.word} {...text}>
        {face}
      </AppText>
      {script && (
        <AppText style={[styles.script, raised ? styles.raised : styles.lowered]} {...text}>
          {script}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  word: { fontSize: 14 },
  script: { fontFamily: fonts.headingMedium, fontSize: 12 },
  raised: { top: -6 },
  lowered: { top: 5 },
});
