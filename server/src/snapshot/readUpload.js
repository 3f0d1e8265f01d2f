import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { HttpStatus } from '@nestjs/common';
import getRawBody from 'raw-body';
import { z } from 'zod';
import {
  countBrackets,
  MAX_BRACKETS,
  MAX_INFLATED_MEGABYTES,
  MEGABYTE,
} from '../../../src/rules/snapshotLimits.js';
import { Refusal } from '../common/refusal.js';

const gunzip = promisify(zlib.gunzip);

const MAX_GZIP_MEGABYTES = 10;
// Each chunk is a trip to the thread pool, and zlib's own size makes hundreds of them.
const INFLATE_CHUNK_BYTES = 256 * 1024;

// The tables are the app's business, so a newer app needs no newer server.
const envelope = z.object({ schemaVersion: z.int32().min(1), tables: z.object({}) });

const damaged = (message) => new Refusal(HttpStatus.BAD_REQUEST, 'badSnapshot', message);
const tooLarge = () =>
  new Refusal(
    HttpStatus.PAYLOAD_TOO_LARGE,
    'tooLarge',
    `A snapshot may be ${MAX_GZIP_MEGABYTES} MB gzipped and ${MAX_INFLATED_MEGABYTES} MB inflated, ` +
      `and hold ${MAX_BRACKETS} objects and lists.`,
  );

async function receive(request) {
  const length = request.headers['content-length'];
  try {
    return await getRawBody(request, { length, limit: MAX_GZIP_MEGABYTES * MEGABYTE });
  } catch (error) {
    // Clients read the refusal only once they have finished sending.
    request.resume();
    throw error.type === 'entity.too.large' ? tooLarge() : damaged('The body was cut short.');
  }
}

async function inflate(gzip) {
  const maxOutputLength = MAX_INFLATED_MEGABYTES * MEGABYTE;
  try {
    return await gunzip(gzip, { maxOutputLength, chunkSize: INFLATE_CHUNK_BYTES });
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE'
      ? tooLarge()
      : damaged('The body is not whole gzip.');
  }
}

function schemaVersionOf(json) {
  if (json.length > MAX_BRACKETS && countBrackets(json) > MAX_BRACKETS) throw tooLarge();
  try {
    return envelope.parse(JSON.parse(json)).schemaVersion;
  } catch {
    throw damaged('A snapshot is JSON with a whole-number schemaVersion and a tables object.');
  }
}

/** Reads and checks a gzipped snapshot, and keeps its bytes as they came. */
export async function readUpload(request) {
  const gzip = await receive(request);
  return { gzip, schemaVersion: schemaVersionOf(await inflate(gzip)) };
}
