import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export const INDEX_FILE = 'index.json';
export const PACK_FILE_NAME = /^\w[\w.-]{0,99}\.zip$/;

/** Gives `{ [language]: { version, sizeBytes, sha256, file } }`, empty before the first publish. */
export async function readPackIndex(directory) {
  try {
    return JSON.parse(await readFile(join(directory, INDEX_FILE), 'utf8'));
  } catch (error) {
    if (error.code === 'ENOENT') return {};
    throw error;
  }
}
