import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => !['background', 'inactive'].includes(AppState.currentState);

export function useInForeground() {
  return useSyncExternalStore(subscribe, isInForeground);
}
