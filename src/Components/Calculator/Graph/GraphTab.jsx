import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRowField } from '@/calculator/fields';
import { shownWindow } from '@/calculator/viewport';
import { LeftToRight } from '@/Components/Common';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { colors } from '@/theme';

import { Keypad } from '../Keypad/Keypad';
import { NUMBER_PAGES, ROW_PAGES } from '../Keypad/keys';
import { FieldList } from './FieldList';
import { GraphPlot } from './GraphPlot';
import { GraphRows } from './GraphRows';
import { useGraph } from './useGraph';
import { RAIL_WIDTH, ViewButtons } from './ViewButtons';
import { WindowSettings } from './WindowSettings';

const LIST_SHARE = 1 / 3;
const SHORTEST_LIST = 96;
const SHORTEST_PLOT = 96;

const { leaveField, stopEditing } = useCalculatorStore.getState();

const keypadFor = ({ cursor }) => cursor && (isRowField(cursor.field) ? ROW_PAGES : NUMBER_PAGES);

/** The plot's size in the room above the keypad, or null when only the rows fit there. */
function plotSizeIn({ width, height }) {
  const plotHeight = Math.round(
    Math.min(width, height - Math.max(SHORTEST_LIST, LIST_SHARE * height)),
  );
  return plotHeight < SHORTEST_PLOT ? null : { width: width - RAIL_WIDTH, height: plotHeight };
}

export function GraphTab() {
  const graph = useGraph();
  const pages = useCalculatorStore(keypadFor);
  const [size, setSize] = useState(null);
  const [editedWindow, setEditedWindow] = useState(null);
  const [traced, setTraced] = useState(null);

  const { scene } = graph;
  // A traced point belongs to the curves as they were, and goes when they change.
  const trace = traced?.scene === scene ? traced.point : null;
  const onTrace = useCallback((point) => setTraced({ scene, point }), [scene]);

  const toggleWindow = useCallback(() => {
    stopEditing();
    const { view } = useCalculatorStore.getState();
    setEditedWindow((current) => (current ? null : shownWindow(view, size)));
  }, [size]);

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setSize(plotSizeIn(nativeEvent.layout))}
        style={styles.room}
      >
        {size && (
          <LeftToRight style={[styles.plot, { height: size.height + 2 }]}>
            <GraphPlot scene={scene} size={size} trace={trace} onTrace={onTrace} />
            <ViewButtons size={size} isWindowOpen={Boolean(editedWindow)} onWindow={toggleWindow} />
          </LeftToRight>
        )}
        <FieldList key={editedWindow ? 'window' : 'rows'}>
          {editedWindow ? (
            <WindowSettings initial={editedWindow} onDone={toggleWindow} />
          ) : (
            <GraphRows graph={graph} size={size} onTrace={onTrace} />
          )}
        </FieldList>
      </View>
      {pages && <Keypad pages={pages} onEnter={leaveField} />}
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  plot: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.tan },
});
