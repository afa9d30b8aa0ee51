import { test as baseTest, expect } from '@playwright/test';

import { createBrowserApp } from '../../../dev/automation/browserApp';

/** A test with an `app`. It fails on any console error or warning, and on any outside request. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        problems.push(`Request to ${request.url()}`);
      }
    });

    await runTest(createBrowserApp(page));

    expect(problems).toEqual([]);
  },
});
