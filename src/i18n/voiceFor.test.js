import { voiceFor } from './voiceFor';

const voices = [
  ['en-AU', 'karen'],
  ['en-US', 'en-us-x-tpf-network'],
  ['en-US', 'en-us-x-tpf-local'],
  ['es-ES', 'monica'],
  ['zh-HK', 'sinji'],
  ['zh-TW', 'meijia'],
  ['in-ID', 'id-id-x-dfz-local'],
  ['ne-NP', 'ne-np-x-nep-network'],
].map(([language, identifier]) => ({ language, identifier }));

test.each([
  ['en', 'en-us-x-tpf-local'],
  ['es', 'monica'],
  ['zh-Hant', 'meijia'],
  ['id', 'id-id-x-dfz-local'],
  ['zh-Hans', undefined],
  ['ne', undefined],
])('the voice for %s is %s', (tag, identifier) => {
  expect(voiceFor(tag, voices)?.identifier).toBe(identifier);
});
