import { startApi } from '../../dev/api/startApi.js';
import { createTestDatabase } from '../../server/test/support/testDatabase.js';
import { Student } from './Student.js';
import { FAILED_REQUEST, test as base } from './fixtures.js';

/** The real server on a database of its own, and a second phone in a separate browser profile. */
export const test = base.extend({
  database: async ({}, provide) => {
    const database = await createTestDatabase();
    await provide(database);
    await database.drop();
  },

  api: async ({ database, consoleErrors }, provide) => {
    // Chromium logs the 404 that means "no backup yet".
    consoleErrors.expects(new RegExp(`${FAILED_REQUEST.source}.* 404`));
    const api = await startApi({ databaseUrl: database.url });
    await provide(api);
    await api.close();
  },

  secondPhone: async ({ browser, app, api, consoleErrors }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    consoleErrors.watch(page);
    await provide(new Student(page, { appUrl: app.url, apiUrl: api.url }));
    await context.close();
  },
});
