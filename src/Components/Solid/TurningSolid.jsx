import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/Components/Common';
import { Drawing } from '@/Components/Figure/Drawing';
import { FigureBoundary } from '@/Components/Figure/FigureBoundary';
import { fitSolids, turnedDrawing } from '@/figures/solid/layout';
import { useShortScreen } from '@/hooks/useRoom';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

import { useSolidCanvas, warmUpSolids } from './loadSolidCanvas';
import { TurnButtons } from './TurnButtons';
import { useCanvasSlot } from './useCanvasSlot';
import { useTurning } from './useTurning';

/** Solids that turn. They are drawn flat at once, and lit in the same place when GL is ready. */
export function TurningSolid({ figure, width, measure }) {
  const { t } = useTranslation();
  const isShort = useShortScreen();
  const { SolidCanvas } = useSolidCanvas();
  const { hasSlot, claim } = useCanvasSlot();
  const { view, drag, isResting, turn, reset } = useTurning(claim);
  const [isLit, setIsLit] = useState(false);
  if (isLit && !hasSlot) setIsLit(false);

  useEffect(() => {
    if (hasSlot) warmUpSolids();
  }, [hasSlot]);

  const fitted = useMemo(() => fitSolids(figure, { width, measure }), [figure, width, measure]);
  const drawing = useMemo(() => turnedDrawing(fitted, view, { lit: isLit }), [fitted, view, isLit]);
  const overCanvas = { ...drawing, shapes: drawing.shapes.filter(({ at }) => at) };

  return (
    <View style={styles.figure}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          {hasSlot && SolidCanvas && (
            <View aria-hidden style={[styles.canvas, { width, height: drawing.height }]}>
              {/* If GL fails, the flat drawing carries on. */}
              <FigureBoundary figure={figure} fallback={null} onFail={() => setIsLit(false)}>
                <SolidCanvas
                  figure={figure}
                  drawing={drawing}
                  view={view}
                  scale={fitted.scale}
                  onFrame={() => setIsLit(true)}
                />
              </FigureBoundary>
            </View>
          )}
          <Drawing
            drawing={isLit ? overCanvas : drawing}
            description={figure.description}
            step={figure}
          />
        </View>
      </GestureDetector>
      {!isShort && (
        <AppText aria-hidden variant="caption" color={colors.softInk}>
          {t('solid.dragToTurn')}
        </AppText>
      )}
      <TurnButtons isResting={isResting} onTurn={turn} onReset={reset} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: space.xs, paddingBottom: space.xs },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
