import { hash } from 'node:crypto';

import { unzipSync, zipSync } from 'fflate';

import { builtPack } from '../test/support/builtCourse.js';
import { FAILED_REQUEST, expect, test } from './support/fixtures.js';

const PACK_FILE = '**/packs/files/*';
const ANY_ORIGIN = { 'Access-Control-Allow-Origin': '*' };

test('the course can be removed, and a download cut short by a kill resumed', async ({
  student,
  page,
}) => {
  const { version } = builtPack();
  await student.install();
  await student.openTab('Profile');
  await expect(student.text(`version ${version}`)).toBeVisible();
  await student.tap('Remove');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(student.text('Not downloaded')).toBeVisible();
  const listFiles = () => page.evaluate(() => globalThis.devPlatform.files.list());
  await expect.poll(listFiles).toEqual([]);

  // The disk takes the first 1,000 bytes and then hangs, until the relaunch.
  await page.evaluate(() => {
    const { files } = globalThis.devPlatform;
    const { append } = files;
    files.append = (name, chunk) =>
      append(name, chunk.subarray(0, 1000)).then(() => new Promise(() => {}));
  });
  await student.tap('Download');
  await expect.poll(listFiles).toHaveLength(1);
  await student.launch();
  await student.openTab('Profile');
  await expect(student.text('Stopped at 1 kB')).toBeVisible();

  const resumed = page.waitForRequest(PACK_FILE);
  await student.tap('Resume');
  expect((await resumed).headers().range).toBe('bytes=1000-');
  await expect(student.text('You have the latest version.')).toBeVisible();
});

test('an update waits for free space, and the current course is kept meanwhile', async ({
  student,
  page,
}) => {
  await student.install();
  const body = Buffer.from(zipSync(unzipSync(builtPack().bytes), { level: 1 }));
  const next = { version: 'next', sizeBytes: body.length, sha256: hash('sha256', body) };
  await page.route(PACK_FILE, (route) => route.fulfill({ body, headers: ANY_ORIGIN }));
  await page.route('**/packs/en/latest', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...next } });
  });
  const setFreeBytes = (count) =>
    page.evaluate(
      (free) => void (globalThis.devPlatform.files.freeBytes = async () => free),
      count,
    );

  await student.openTab('Profile');
  await setFreeBytes(0);
  await student.tap('Update');
  await expect(student.text(/needs [\d.]+ MB of free space/)).toBeVisible();
  await expect(student.text(`version ${builtPack().version}`)).toBeVisible();

  await setFreeBytes(1e9);
  await student.tap('Update');
  await expect(student.text(', version next')).toBeVisible();
});

test('About and the privacy policy can be read offline', async ({
  student,
  api,
  consoleErrors,
}) => {
  consoleErrors.expects(FAILED_REQUEST);
  await student.install();
  api.setSwitches({ offline: true });
  await student.openTab('Profile');
  await expect(student.text('trademark of the College Board')).toBeVisible();
  await student.card('Privacy policy').click();
  await expect(student.text('How to delete your data')).toBeVisible();
});

test('only a definite "not owned" closes the app', async ({
  student,
  page,
  api,
  consoleErrors,
}) => {
  api.setSwitches({ purchase: 'notOwned' });
  await student.launch();
  await expect(student.button('Open the store')).toBeVisible();
  await expect(student.button('Get started')).toBeHidden();

  api.setSwitches({ purchase: 'unknown' });
  await student.tap('Check again');
  await expect(student.button('Get started')).toBeVisible();

  api.setSwitches({ purchase: 'notOwned' });
  await student.launch();
  await expect(student.button('Check again')).toBeVisible();
  consoleErrors.expects(FAILED_REQUEST);
  await page.route('**/dev/switches', (route) => route.abort());
  await student.tap('Check again');
  await expect(student.button('Get started')).toBeVisible();
});
