import { fileURLToPath } from 'node:url';
import { transformFile } from '@swc/core';

const sources = new URL('src/', import.meta.url).href;

/** Node's module hook. Nest is written with decorators, which Node cannot run as they are. */
export async function load(url, context, nextLoad) {
  if (!url.startsWith(sources)) return nextLoad(url, context);
  const { code } = await transformFile(fileURLToPath(url));
  return { format: 'module', source: code, shortCircuit: true };
}
