import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

export const PROJECT_ROOT = path.dirname(import.meta.dirname);

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function startExpo(args, env) {
  return spawn(process.execPath, [cli, ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...offline, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(args, env) {
  const [code] = await once(startExpo(args, env), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
