import { useWindowDimensions } from 'react-native';

import { useCalculatorStore } from '@/stores/useCalculatorStore';

const TALL_SCREEN = 700;
const NARROW_LINE = 250;

export function useShortScreen() {
  return useWindowDimensions().height < TALL_SCREEN;
}

/** On a short screen the open calculator leaves room for the question and nothing else. */
export function useCrowdedByCalculator() {
  const isShort = useShortScreen();
  return useCalculatorStore((state) => state.isOpen && isShort);
}

/** Whether text is so large for this screen that words need the whole width of a card. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_LINE;
}
