import { test as base, expect } from '@playwright/test';

import { startApi } from '../../dev/api/startApi.js';
import { Student } from './Student.js';
import { serveApp } from './serveApp.js';

/** The line that Chromium itself logs for a request that fails. */
export const FAILED_REQUEST = /^Failed to load resource/;

export const test = base.extend({
  app: [
    async ({}, provide) => {
      const app = await serveApp();
      await provide(app);
      app.close();
    },
    { scope: 'worker' },
  ],

  api: async ({}, provide) => {
    const api = await startApi();
    await provide(api);
    await api.close();
  },

  /** Any console error fails the test, unless the test says that it `expects` it. */
  consoleErrors: async ({}, provide) => {
    const messages = [];
    const expected = [];
    await provide({
      expects: (pattern) => expected.push(pattern),
      watch(page) {
        page.on('pageerror', (error) => messages.push(error.stack));
        page.on('console', (line) => line.type() === 'error' && messages.push(line.text()));
      },
    });
    expect(messages.filter((text) => !expected.some((pattern) => pattern.test(text)))).toEqual([]);
  },

  student: async ({ page, app, api, consoleErrors }, provide) => {
    consoleErrors.watch(page);
    await provide(new Student(page, { appUrl: app.url, apiUrl: api.url }));
  },
});

export { expect };
