import { useId, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { colors } from '@/theme';

import { WritingRoot } from './Direction';

const useQueue = create(() => ({ ids: [] }));

/** iOS refuses to present a modal over another and never tries again, so each waits its turn. */
function useHasTurn() {
  const id = useId();
  useLayoutEffect(() => {
    useQueue.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useQueue.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useQueue(({ ids: [first = id] }) => first === id);
}

/** The window under a Dialog or Sheet. It clears the keyboard and closes on Android's back button. */
export function Overlay({ label, onClose, children }) {
  if (!useHasTurn()) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <WritingRoot>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          {children}
        </KeyboardAvoidingView>
      </WritingRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
