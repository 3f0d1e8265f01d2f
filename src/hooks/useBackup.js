import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useProfile } from './useProfile';
import { useServices } from './useServices';

// Other problems pass by themselves.
const NEED_THE_STUDENT = ['conflict', 'newerBackup', 'tooLarge'];

export function useBackupState(select) {
  return useStore(useServices().backup.store, select);
}

export function useBackupNeedsAttention() {
  const signedOut = useProfile((profile) => Boolean(profile?.signedOut));
  const isStuck = useBackupState(({ problem }) => NEED_THE_STUDENT.includes(problem));
  return signedOut || isStuck;
}

export function useDeletionStatus() {
  return useStore(useServices().deletion.store, (state) => state.status);
}

/** Read afresh for each choice and never cached, since an old figure could mislead it. */
export function usePhoneSummary() {
  const { summarizePhone } = useServices().backup;
  return useQuery({ queryKey: ['phoneSummary'], queryFn: summarizePhone, gcTime: 0 }).data;
}
