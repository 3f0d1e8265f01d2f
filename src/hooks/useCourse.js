import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

export function usePackState(select) {
  return useStore(useServices().packs.store, select);
}

export function useCourse() {
  return usePackState((state) => state.course);
}

/** A question that is on screen outlives a pack update that finishes behind it. */
export function useQuestion(questionId) {
  const course = useCourse();
  const [firstCourse] = useState(course);
  return course.question(questionId) ?? firstCourse.question(questionId);
}
