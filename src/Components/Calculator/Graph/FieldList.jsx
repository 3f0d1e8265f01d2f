import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { RevealField } from '../MathField';

// Room for the line under a field that says how it was read.
const NOTE_HEIGHT = 46;

/** Scrolls, and keeps the field being typed in clear of the keypad. */
export function FieldList({ children }) {
  const list = useRef(null);
  const content = useRef(null);
  const seen = useRef({ offset: 0, height: 0, input: null });

  const reveal = useCallback((input) => {
    seen.current.input = input;
    if (!input?.isFocused()) return;
    input.measureLayout(content.current, (_left, top, _width, fieldHeight) => {
      const { offset, height } = seen.current;
      const least = top + fieldHeight + NOTE_HEIGHT - height;
      list.current?.scrollTo({
        y: Math.min(top - space.xs, Math.max(offset, least)),
        animated: false,
      });
    });
  }, []);

  const resize = ({ nativeEvent }) => {
    seen.current.height = nativeEvent.layout.height;
    reveal(seen.current.input);
  };
  const scroll = ({ nativeEvent }) => {
    seen.current.offset = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={list}
      keyboardShouldPersistTaps="always"
      onLayout={resize}
      onScroll={scroll}
      scrollEventThrottle={32}
      style={styles.list}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealField value={reveal}>{children}</RevealField>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: space.xs, padding: space.xs },
});
