import { useEffect, useRef } from 'react';

import { screenReader } from '@/utils/screenReader';

// A screen reader first picks a place of its own, such as a field that has just taken the cursor.
const SETTLING_MS = 300;

/** A ref for the text that a screen reader moves to when it appears, and when `key` changes. */
export function useReaderFocus(key) {
  const ref = useRef(null);
  useEffect(() => {
    const timer = setTimeout(() => ref.current && screenReader.focus(ref.current), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return ref;
}
