/* eslint-disable react/no-unknown-property -- these elements are three's, not the DOM's */
import { Canvas, useFrame, useThree } from '@react-three/fiber';
import { useEffect, useState } from 'react';

import { ribbonOf } from '@/figures/solid/meshes';

import { LitSolid } from './LitSolid';

// One unit is one point of the Drawing, with the origin in the middle.
const CAMERA = { position: [0, 0, 1000], near: 1, far: 2000 };
const STROKE_ORDER = 100;
// Android can draw the first frame after a resize into a buffer of the old size.
const FRAMES_AFTER_RESIZE = 3;

/** Later solids are on top of, or inside, earlier ones. From below, a stack is the other way round. */
function paintOrder({ solids, arrangement }, index, { pitch }) {
  return arrangement === 'stacked' && pitch < 0 ? solids.length - index : index;
}

function Frames({ onFrame }) {
  const { size, invalidate } = useThree();
  useEffect(() => invalidate(FRAMES_AFTER_RESIZE), [size.width, size.height, invalidate]);
  useFrame(onFrame);
  return null;
}

function Ribbon({ shape }) {
  const [positions] = useState(() => ribbonOf(shape));
  return (
    <bufferGeometry>
      <bufferAttribute attach="attributes-position" args={[positions, 3]} />
    </bufferGeometry>
  );
}

function Stroke({ shape, order }) {
  return (
    <mesh renderOrder={order} frustumCulled={false}>
      {/* A new key makes fiber free the old geometry's buffer. */}
      <Ribbon key={`${shape.strokeWidth} ${shape.d}`} shape={shape} />
      <meshBasicMaterial
        color={shape.stroke}
        opacity={shape.opacity ?? 1}
        transparent
        depthTest={false}
      />
    </mesh>
  );
}

/** Lit solids under the lines of their Drawing. Both are in one frame, so they never drift apart. */
export function SolidCanvas({ figure, drawing, view, scale, onFrame }) {
  const { width, height, shapes, origins } = drawing;
  return (
    <Canvas frameloop="demand" orthographic flat camera={CAMERA}>
      <Frames onFrame={onFrame} />
      <ambientLight intensity={1.45} />
      <directionalLight position={[-0.55, 0.75, 0.6]} intensity={1.7} />
      {figure.solids.map((solid, index) => (
        <group
          key={`${index} ${JSON.stringify(solid)}`}
          position={[origins[index][0] - width / 2, height / 2 - origins[index][1], 0]}
          rotation={[view.pitch, view.yaw, 0]}
          scale={scale}
        >
          <LitSolid solid={solid} order={paintOrder(figure, index, view)} />
        </group>
      ))}
      <group position={[-width / 2, height / 2, 0]} scale={[1, -1, 1]}>
        {shapes
          .filter(({ d, stroke }) => d && stroke !== 'none')
          .map((shape, index) => (
            <Stroke key={shape.key} shape={shape} order={STROKE_ORDER + index} />
          ))}
      </group>
    </Canvas>
  );
}
