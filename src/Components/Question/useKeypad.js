import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const HEIGHT_OF_KEYPAD_AND_BARS = 520;
const PROMPT_HEIGHT_PER_CHARACTER = 0.8;
const TALL_SCREEN = 700;

/** The keypad starts open unless it would cover part of the question. */
export function useKeypad({ prompt, figure }) {
  const { height, fontScale } = useWindowDimensions();
  const promptHeight = prompt.length * PROMPT_HEIGHT_PER_CHARACTER * fontScale ** 2;
  const [isOpen, setOpen] = useState(!figure && promptHeight < height - HEIGHT_OF_KEYPAD_AND_BARS);

  return {
    isOpen,
    keyHeight: height < TALL_SCREEN ? 44 : 52,
    open: () => setOpen(true),
    close: () => setOpen(false),
  };
}
