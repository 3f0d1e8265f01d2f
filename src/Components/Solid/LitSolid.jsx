/* eslint-disable react/no-unknown-property -- these elements are three's, not the DOM's */
import { memo, useMemo } from 'react';

import { meshesOf } from '@/figures/solid/meshes';
import { colors } from '@/theme';

// three's BackSide. Importing it would load a second build of three on a phone.
const BACK_SIDE = 1;

// The glow keeps a shaded face a deeper hue instead of grey.
const WARM = { color: colors.cream2, emissive: colors.rustBright, emissiveIntensity: 0.5 };
const COOL = { color: colors.blueTint, emissive: colors.blue, emissiveIntensity: 0.7 };

function Surface({ triangles, order, ...material }) {
  if (triangles.positions.length === 0) return null;
  return (
    <mesh renderOrder={order} frustumCulled={false}>
      <bufferGeometry>
        <bufferAttribute attach="attributes-position" args={[triangles.positions, 3]} />
        <bufferAttribute attach="attributes-normal" args={[triangles.normals, 3]} />
      </bufferGeometry>
      <meshLambertMaterial transparent depthTest={false} {...material} />
    </mesh>
  );
}

/** Water and highlighted far faces are painted over the walls, so that they show through. */
export const LitSolid = memo(function LitSolid({ solid, order }) {
  const { walls, highlighted, seenThrough, water } = useMemo(() => meshesOf(solid), [solid]);
  return (
    <>
      <Surface triangles={walls} order={order} {...WARM} />
      <Surface triangles={water} order={order + 0.1} {...COOL} />
      <Surface triangles={seenThrough} order={order + 0.2} side={BACK_SIDE} {...COOL} />
      <Surface triangles={highlighted} order={order + 0.3} {...COOL} />
    </>
  );
});
