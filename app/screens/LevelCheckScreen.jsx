import { useState } from 'react';

import { CheckIntro } from '@/Components/LevelCheck/CheckIntro';
import { CheckPlayer } from '@/Components/LevelCheck/CheckPlayer';
import { useServices } from '@/hooks/useServices';

export function LevelCheckScreen() {
  const { extras } = useServices();
  const [check, setCheck] = useState(null);

  if (check) return <CheckPlayer check={check} />;
  return <CheckIntro onStart={() => setCheck(extras.startLevelCheck())} />;
}
