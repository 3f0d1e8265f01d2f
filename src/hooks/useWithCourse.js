import { useNavigation } from '@react-navigation/native';

import { useDownloadOffer } from '@/stores/useDownloadOffer';

import { useServices } from './useServices';

/** Gives `withCourse(proceed)`, which first offers the download if the course is not here yet. */
export function useWithCourse() {
  const { packs } = useServices();
  const offer = useDownloadOffer((state) => state.offer);
  return (proceed) => (packs.store.getState().complete ? proceed() : offer(proceed));
}

export function useOpenLesson() {
  const { packs } = useServices();
  const navigation = useNavigation();
  const withCourse = useWithCourse();

  return (lessonId) => {
    const open = () => navigation.navigate('Lesson', { lessonId }, { pop: true });
    return packs.course().hasLesson(lessonId) ? open() : withCourse(open);
  };
}

export function useStartDrill() {
  const navigation = useNavigation();
  const withCourse = useWithCourse();
  return (skillId, hardOnly = false) =>
    withCourse(() => navigation.navigate('Drill', { skillId, hardOnly }));
}
