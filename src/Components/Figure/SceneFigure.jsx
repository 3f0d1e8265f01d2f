import { StyleSheet, View } from 'react-native';

import { layoutScene } from '@/figures/scene/layout';
import { radii } from '@/theme';

import { drawnBy } from './drawnBy';

const SceneDrawing = drawnBy(layoutScene);

export function SceneFigure(props) {
  return (
    <View style={styles.frame}>
      <SceneDrawing {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.small, overflow: 'hidden' },
});
