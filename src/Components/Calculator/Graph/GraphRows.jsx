import { Fragment, memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ROWS } from '@/calculator/limits';
import { Button } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { space } from '@/theme';

import { GraphRow } from './GraphRow';
import { KeyPointList } from './KeyPointList';
import { LetterSlider } from './LetterSlider';
import { PointsTable } from './PointsTable';
import { RowResult } from './RowResult';

const { addRow, addTable, stopEditing } = useCalculatorStore.getState();

const Actions = memo(function Actions({ canAddRow, canAddTable, listsPoints, onListPoints }) {
  const { t } = useTranslation();
  const shared = { compact: true, tone: 'plain', style: styles.action };
  const togglePoints = () => {
    stopEditing();
    onListPoints(!listsPoints);
  };
  return (
    <View style={styles.actions}>
      {canAddRow && (
        <Button
          {...shared}
          icon="add"
          title={t('calculator.graph.newRow')}
          label={t('calculator.graph.addRow')}
          onPress={addRow}
        />
      )}
      {canAddTable && (
        <Button
          {...shared}
          icon="add"
          title={t('calculator.table.title')}
          label={t('calculator.table.add')}
          onPress={addTable}
        />
      )}
      <Button
        {...shared}
        tone={listsPoints ? 'picked' : 'plain'}
        title={t('calculator.points.list')}
        aria-expanded={listsPoints}
        onPress={togglePoints}
      />
    </View>
  );
});

/** The rows, each followed by the sliders for the letters that it brings in, and then the table. */
export function GraphRows({ graph: { slots, rows, sliders, table, scene }, size, onTrace }) {
  const [listsPoints, setListsPoints] = useState(false);
  const firstRowWith = (name) => rows.find(({ parameters }) => parameters.includes(name));

  return (
    <>
      {rows.map((row, index) => (
        <Fragment key={slots[index]}>
          <GraphRow row={row} slot={slots[index]} number={index + 1} />
          <RowResult row={row} settings={scene.settings} />
          {sliders
            .filter(({ name }) => firstRowWith(name) === row)
            .map((slider) => (
              <LetterSlider key={slider.name} {...slider} />
            ))}
        </Fragment>
      ))}
      {table && <PointsTable table={table} />}
      <Actions
        canAddRow={rows.length < MAX_ROWS}
        canAddTable={!table}
        listsPoints={listsPoints}
        onListPoints={setListsPoints}
      />
      {listsPoints && size && <KeyPointList scene={scene} size={size} onTrace={onTrace} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  action: { flexGrow: 1 },
});
