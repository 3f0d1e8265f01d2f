import { minutesFor } from '@/rules/testSession';

export const KIND_ICONS = { miniTest: 'flash', module: 'timer', section: 'school' };

export function describeSize(t, kind, timeFactor) {
  const minutes = minutesFor(kind === 'section' ? 'module' : kind, timeFactor);
  return t(`exam.kinds.${kind}.size`, { minutes });
}
