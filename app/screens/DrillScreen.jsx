import { Screen } from '@/Components/Common';
import { Trouble } from '@/Components/Navigation/Trouble';
import { DrillPlayer } from '@/Components/Practice/DrillPlayer';
import { useOpened } from '@/hooks/useOpened';

export function DrillScreen({ navigation, route }) {
  const { opened, error, reopen } = useOpened(({ practice }) => practice.startDrill(route.params));

  if (error) return <Trouble reason="screen" onRetry={reopen} onBack={navigation.goBack} />;
  return opened ? <DrillPlayer drill={opened} onAgain={reopen} /> : <Screen />;
}
