import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppText, Screen } from '@/Components/Common';
import { useBundledFonts } from '@/hooks/useBundledFonts';

import { Contents } from './Contents';
import { loadCourse } from './loadCourse';
import { Part } from './Part';
import { partsOf } from './parts';

async function loadPage(apiUrl, query) {
  const course = await loadCourse(apiUrl);
  const ids = query.get('gallery').split(',').filter(Boolean);
  if (ids.length === 0) return { course };
  return { parts: partsOf(course, ids, { figuresOnly: query.has('figures') }) };
}

function Parts({ parts, asSheet }) {
  const views = parts.map((part, index) => <Part key={index} part={part} />);
  if (!asSheet) return <ScrollView contentContainerStyle={styles.rows}>{views}</ScrollView>;
  return (
    <View testID="gallery-sheet" style={styles.columns}>
      {views}
    </View>
  );
}

/** The built course, for its writers. `query` holds the address's `gallery`, `figures` and `sheet`. */
export function Gallery({ apiUrl, query }) {
  const fontsReady = useBundledFonts();
  const [{ course, parts, error }, setPage] = useState({});
  useEffect(() => {
    loadPage(apiUrl, query).then(setPage, (failure) => setPage({ error: failure }));
  }, [apiUrl, query]);

  if (!fontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Screen>
          {error && <AppText role="alert">{error.message}</AppText>}
          {course && <Contents course={course} />}
          {parts && <Parts parts={parts} asSheet={query.has('sheet')} />}
        </Screen>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  columns: { flex: 1, flexWrap: 'wrap', overflow: 'hidden' },
});
