import { execFileSync } from 'node:child_process';

test('hostile packs and snapshots are refused under a memory cap', () => {
  const reader = require.resolve('./readHostileFiles');
  const command = [process.execPath, '--max-old-space-size=96', reader];
  // On Linux a process starts with its parent's peak memory, so a small shell goes between.
  const report = execFileSync('sh', ['-c', '"$@"; exit', 'sh', ...command]);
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
