import { BADGES } from '@/rules/badges';

import { badgePictures } from './badgePictures';

test('every badge has a drawing of its own', () => {
  const drawings = BADGES.map(({ id }) => JSON.stringify(badgePictures[id]()));
  expect(new Set(drawings).size).toBe(BADGES.length);
});
