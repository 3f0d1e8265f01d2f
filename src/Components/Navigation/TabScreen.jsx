import { useRoute } from '@react-navigation/native';

import { Header, Screen, ScreenBody } from '@/Components/Common';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { StreakChip } from '@/Components/Rewards/StreakChip';
import { useTranslation } from '@/i18n';

/** The frame of every tab: its title, the streak and the globe, over a scrolling body. */
export function TabScreen({ children }) {
  const { t } = useTranslation();
  const { name } = useRoute();

  return (
    <Screen>
      <Header title={t(`tabs.${name}`)}>
        <StreakChip />
        <GlobeButton />
      </Header>
      <ScreenBody>{children}</ScreenBody>
    </Screen>
  );
}
