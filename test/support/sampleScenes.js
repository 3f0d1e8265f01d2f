const scene = (backdrop, props, more) => ({
  kind: 'scene',
  description: `A scene in the ${backdrop} backdrop.`,
  backdrop,
  props,
  ...more,
});

/** Scenes as the app reads them, which between them use every backdrop and every kind of mark. */
export const sampleScenes = {
  scooter: scene('street', [
    { prop: 'scooter', at: 28 },
    { prop: 'teen', on: 'scooter', pose: 'ride', says: 'My ride cost $17.' },
    { prop: 'sign', at: 76, text: ['$3 to unlock', '$2 a mile'] },
  ]),
  cold: scene('winter', [
    { prop: 'thermometer', id: 'noon', at: 14, level: 0.7, label: '5°F at noon' },
    { prop: 'snowman', at: 50 },
    { prop: 'thermometer', at: 86, level: 0.2, color: 'blue', label: '\\(-8\\)°F' },
  ]),
  ramp: scene('park', [
    { prop: 'ramp', at: 54, rise: 3, run: 12, height: '3 ft', width: '12 ft' },
    { prop: 'skateboard', on: 'ramp', at: 46, size: 0.8 },
    { prop: 'teen', on: 'skateboard', pose: 'cheer', look: 5, size: 0.8 },
  ]),
  pizza: scene('kitchen', [
    { prop: 'teen', at: 20, look: 2, pose: 'think', says: 'Who ate \\(\\frac{3}{8}\\) of it?' },
    { prop: 'pizza', at: 56, slices: 8, left: 5, label: '5 slices left' },
    { prop: 'jug', at: 86 },
  ]),
  sale: scene('shop', [
    { prop: 'teen', at: 16, look: 4, pose: 'point' },
    { prop: 'sneaker', at: 50, tag: '$60' },
    { prop: 'shirt', at: 84, tag: '$18' },
    { prop: 'poster', at: 58, up: 32, text: ['25% off', 'today'], color: 'red' },
  ]),
  dive: scene(
    'sea',
    [
      { prop: 'dock', at: 14 },
      { prop: 'teen', on: 'dock', look: 3, pose: 'wave' },
      { prop: 'boat', at: 70, size: 0.9 },
      { prop: 'diver', at: 66, up: -30 },
      { prop: 'fish', at: 24, up: -26, count: 2, size: 0.6 },
    ],
    { arrows: [{ from: [46, 0], to: [46, -27], style: 'measure', label: '18 m' }] },
  ),
  shot: scene(
    'court',
    [
      { prop: 'teen', at: 16, look: 7, pose: 'wave' },
      { prop: 'basketball', heldBy: 'teen' },
      { prop: 'hoop', at: 76, height: '10 ft' },
    ],
    { arrows: [{ from: 'basketball', to: 'hoop', style: 'arc', peak: 54, label: '14 ft' }] },
  ),
  ladder: scene('street', [
    { prop: 'building', at: 72 },
    { prop: 'ladder', against: 'building', label: '13 ft', width: '5 ft', height: '\\(h\\)' },
    { prop: 'teen', at: 14, look: 6, pose: 'hold', says: 'Will it reach?' },
    { prop: 'paintCan', heldBy: 'teen' },
  ]),
  kite: scene(
    'beach',
    [
      { prop: 'teen', at: 14, look: 8, pose: 'hold', size: 0.8 },
      { prop: 'kite', at: 72, up: 38 },
      { prop: 'dog', at: 80, flip: true, size: 0.8 },
    ],
    { arrows: [{ from: 'teen', to: 'kite', style: 'string', label: '50 m', angle: '40°' }] },
  ),
  views: scene('desk', [
    { prop: 'teen', at: 18, look: 3, pose: 'cheer' },
    { prop: 'laptop', at: 60, text: ['Day 1: \\(2^3\\) views', 'Day 2: \\(2^5\\) views'] },
    { prop: 'mug', at: 93, size: 0.7 },
  ]),
  concert: scene('stage', [
    { prop: 'speaker', at: 14 },
    { prop: 'teen', at: 32, look: 4, pose: 'wave' },
    { prop: 'microphone', at: 48 },
    { prop: 'ticket', at: 76, up: 36, text: 'Adult $12' },
    { prop: 'ticket', at: 76, up: 20, text: 'Student $8', color: 'teal' },
  ]),
  trip: scene(
    'road',
    [
      { prop: 'car', at: 24, label: '55 miles an hour' },
      { prop: 'sign', at: 82, text: 'Lake', color: 'green' },
    ],
    { arrows: [{ from: 'car', to: 'sign', style: 'measure', label: '165 miles' }] },
  ),
  signal: scene(
    'map',
    [
      { prop: 'tower', at: 42, up: 22, size: 0.4 },
      { prop: 'house', at: 80, up: 46, size: 0.35, label: '\\((8, 6)\\)' },
    ],
    { rings: [{ around: 'tower', radius: 26, label: '5 miles' }] },
  ),
  smoothies: scene('cafe', [
    { prop: 'cup', at: 18, count: 3, size: 0.9, tag: '$4 each' },
    { prop: 'teen', at: 52, look: 6, pose: 'shrug' },
    { prop: 'receipt', at: 86, text: ['Tip $2', 'Total ?'] },
  ]),
  quiz: scene('classroom', [
    { prop: 'teen', at: 14, look: 7, pose: 'wheelchair' },
    { prop: 'board', at: 56, up: 26, text: '\\(8 + 12 \\div 4\\)' },
    { prop: 'teen', at: 88, look: 2, flip: true, says: 11 },
  ]),
  prize: scene('fair', [
    { prop: 'stall', at: 22, text: '$2 a spin' },
    { prop: 'gift', on: 'stall', size: 0.5, count: 2 },
    { prop: 'spinner', at: 58, label: 'Red wins' },
    { prop: 'teen', at: 87, pose: 'cheer', flip: true },
  ]),
  race: scene('field', [
    { prop: 'teen', at: 18, look: 4, pose: 'run', label: '6 m/s' },
    { prop: 'teen', at: 56, look: 3, pose: 'run', label: '4 m/s' },
    { prop: 'flag', at: 82 },
  ]),
  camp: scene(
    'mountains',
    [
      { prop: 'tent', at: 34, height: '4 ft', width: '7 ft' },
      { prop: 'teen', at: 84, look: 5, pose: 'sit', flip: true },
    ],
    { notes: [{ text: '2 nights', at: 20, up: 54 }] },
  ),
  savings: scene('room', [
    { prop: 'teen', at: 14, look: 8, pose: 'phone' },
    { prop: 'table', at: 48, size: 0.9 },
    { prop: 'piggyBank', on: 'table', text: '$40' },
    { prop: 'phone', at: 84, up: 8, text: ['+$15', 'a week'] },
  ]),
  shadows: scene('park', [
    { prop: 'shadow', at: 10, length: 16, width: '4 ft' },
    { prop: 'teen', at: 10, look: 2, size: 0.7, label: '5 ft tall' },
    { prop: 'shadow', at: 56, length: 32, width: '8 ft' },
    { prop: 'tree', at: 56, size: 1.24, height: '?' },
  ]),
  jars: scene(
    'desk',
    [
      { prop: 'coinJar', id: 'before', at: 22, size: 1.4, level: 0.3, label: ['Week 2', '$25'] },
      { prop: 'coinJar', id: 'after', at: 78, size: 1.4, level: 0.8, label: ['Week 6', '$65'] },
    ],
    { arrows: [{ from: 'before', to: 'after', label: '4 weeks' }] },
  ),
  garden: scene('park', [
    { prop: 'lawnMower', at: 16, tag: '$20' },
    { prop: 'plot', at: 62, width: '\\(x + 3\\)', height: '\\(x\\)' },
  ]),
  parcel: scene('room', [
    { prop: 'box', at: 32, size: 1.5, text: '3 kg', width: '10 in', height: '8 in' },
    { prop: 'podium', at: 76 },
    { prop: 'trophy', on: 'podium' },
  ]),
  wheel: scene('night', [
    { prop: 'ferrisWheel', at: 28, height: '40 m' },
    { prop: 'foodTruck', at: 82, size: 0.6, flip: true },
  ]),
};
