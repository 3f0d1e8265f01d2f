import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

export function usePackState(select) {
  return useStore(useServices().packs.store, select);
}

export function useCourse() {
  return usePackState((state) => state.course);
}

/** What is on screen outlives an update or a switch to a pack that lacks it. */
function useFromCourse(read) {
  const course = useCourse();
  const [firstCourse] = useState(course);
  return read(course) ?? read(firstCourse);
}

export const useLesson = (lessonId) => useFromCourse((course) => course.lesson(lessonId));

export const useQuestion = (questionId, { inEnglish } = {}) =>
  useFromCourse((course) => (inEnglish ? course.english : course).question(questionId));

export function useTestsInEnglish() {
  return useStore(useServices().language.store, (state) => state.testsInEnglish);
}
