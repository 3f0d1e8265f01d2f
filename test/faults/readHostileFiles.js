import { Zip, ZipDeflate, zipSync } from 'fflate';

import { openPack } from '../../src/course/index.js';
import { readWithinLimits } from '../../src/rules/snapshotLimits.js';
import { builtPack } from '../support/builtCourse.js';
import { claimingTenBytes } from '../support/zipBomb.js';

const MEGABYTE = 2 ** 20;

// Streamed, so that making the bomb does not itself take the memory that it would inflate to.
function bombOf(megabytes) {
  const parts = [];
  const zip = new Zip((_error, part) => parts.push(part));
  const entry = new ZipDeflate('manifest.json', { level: 1 });
  const spaces = Buffer.alloc(MEGABYTE, ' ');
  zip.add(entry);
  for (let count = 1; count <= megabytes; count += 1) entry.push(spaces, count === megabytes);
  zip.end();
  return Buffer.concat(parts);
}

function packOutcome(bytes) {
  try {
    return openPack(bytes).language;
  } catch (error) {
    return error.code;
  }
}

function endlessSnapshot(fill) {
  const chunk = { done: false, value: Buffer.alloc(MEGABYTE, fill) };
  return readWithinLimits({ getReader: () => ({ read: async () => chunk }) }, () => {});
}

const { bytes } = builtPack();
const bomb = bombOf(256);
const outcomes = {
  truncated: packOutcome(bytes.subarray(0, bytes.length / 2)),
  bomb: packOutcome(bomb),
  nestedBomb: packOutcome(zipSync({ 'course.zip': bomb })),
  disguisedBomb: packOutcome(zipSync({ 'course.zip': claimingTenBytes(bomb) })),
  endlessText: await endlessSnapshot(' '),
  endlessObjects: await endlessSnapshot('{},'),
  whole: packOutcome(bytes),
};
console.log(JSON.stringify({ outcomes, peakMegabytes: process.resourceUsage().maxRSS / 1024 }));
