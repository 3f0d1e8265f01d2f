import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useShortScreen } from '@/hooks/useRoom';
import { useCalculatorStore } from '@/stores/useCalculatorStore';

const HEIGHT_OF_KEYPAD_AND_BARS = 520;
const PROMPT_HEIGHT_PER_CHARACTER = 0.8;

/** The keypad starts open unless it would cover the question, and takes turns with the calculator. */
export function useKeypad({ prompt, figure }) {
  const { height, fontScale } = useWindowDimensions();
  const promptHeight = prompt.length * PROMPT_HEIGHT_PER_CHARACTER * fontScale ** 2;
  const [isOpen, setOpen] = useState(!figure && promptHeight < height - HEIGHT_OF_KEYPAD_AND_BARS);
  const calculatorIsOpen = useCalculatorStore((state) => state.isOpen);

  return {
    isOpen: isOpen && !calculatorIsOpen,
    keyHeight: useShortScreen() ? 44 : 52,
    open() {
      useCalculatorStore.getState().close();
      setOpen(true);
    },
    close: () => setOpen(false),
  };
}
