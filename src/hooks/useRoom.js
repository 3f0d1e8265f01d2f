import { useWindowDimensions } from 'react-native';

import { useCalculatorStore } from '@/stores/useCalculatorStore';

const TALL_SCREEN = 700;

export function useShortScreen() {
  return useWindowDimensions().height < TALL_SCREEN;
}

/** On a short screen the open calculator leaves room for the question and nothing else. */
export function useCrowdedByCalculator() {
  const isShort = useShortScreen();
  return useCalculatorStore((state) => state.isOpen && isShort);
}
