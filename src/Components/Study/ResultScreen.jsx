import { StyleSheet, View } from 'react-native';

import { CelebrationArt } from '@/Components/Art';
import { AppText, Card, Screen, ScreenBody, ScreenFooter, StatRow } from '@/Components/Common';
import { useReaderFocus } from '@/hooks/useReaderFocus';
import { OUTLINE, colors, lips, space } from '@/theme';

/** The end of a lesson, a drill or a round of mistakes. */
export function ResultScreen({ title, message, stats, actions, children }) {
  const heading = useReaderFocus();
  return (
    <Screen>
      <ScreenBody contentStyle={styles.body}>
        <View style={styles.headline}>
          <CelebrationArt size={104} />
          <AppText ref={heading} role="heading" variant="hero" color={colors.rust} centered>
            {title}
          </AppText>
          <AppText color={colors.softInk} centered>
            {message}
          </AppText>
        </View>
        {stats && (
          <Card style={styles.stats}>
            <StatRow stats={stats} variant="hero" />
          </Card>
        )}
        {children}
      </ScreenBody>
      <ScreenFooter>{actions}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
  headline: { alignItems: 'center', gap: space.sm },
  stats: { borderWidth: OUTLINE, borderBottomWidth: lips.feature },
});
