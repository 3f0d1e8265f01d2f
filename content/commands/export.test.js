import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

const folder = mkdtempSync(path.join(tmpdir(), 'course-export-'));
after(() => rmSync(folder, { recursive: true }));

function exportSlope(...flags) {
  const out = path.join(folder, 'course.json');
  const command = path.join(import.meta.dirname, 'export.js');
  execFileSync(process.execPath, [command, '--out', out, '--lessons', 'slope', ...flags]);
  return JSON.parse(readFileSync(out));
}

test('the export command gives titles and prose in the language, with the same keys', () => {
  const [english, spanish] = ['en', 'es'].map((tag) => exportSlope('--language', tag));
  const keysOf = ({ questions }) => questions.map(({ id, answer }) => [id, answer]);

  assert.equal(english.lessons[0].title, 'Slope is a rate');
  assert.match(spanish.lessons[0].title, /pendiente/);
  assert.match(spanish.questions[0].prompt, /pendiente/);
  assert.deepEqual(keysOf(spanish), keysOf(english));
});
