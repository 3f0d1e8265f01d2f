import { Header, Screen } from '@/Components/Common';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { UnitPath } from '@/Components/Learn/UnitPath';
import { useLessonHistory } from '@/hooks/useStored';
import { useTranslation } from '@/i18n';

export function UnitScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { unitId } = route.params;
  const history = useLessonHistory();

  return (
    <Screen>
      <Header title={t(`course.units.${unitId}`)} onBack={navigation.goBack}>
        <GlobeButton />
      </Header>
      {history && <UnitPath unitId={unitId} history={history} />}
    </Screen>
  );
}
