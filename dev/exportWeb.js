import { runExpo } from './expoCli.js';

await runExpo(['export', '--platform', 'web', 'dev']);
