import { execFileSync } from 'node:child_process';

test('hostile packs and snapshots are refused under a memory cap', () => {
  const reader = require.resolve('./readHostileFiles');
  const report = execFileSync(process.execPath, ['--max-old-space-size=96', reader]);
  const { outcomes, peakMegabytes } = JSON.parse(report);

  expect(outcomes).toEqual({
    truncated: 'damaged',
    bomb: 'tooLarge',
    nestedBomb: 'tooLarge',
    disguisedBomb: 'damaged',
    endlessText: null,
    endlessObjects: null,
    whole: 'en',
  });
  expect(peakMegabytes).toBeLessThan(200);
});
