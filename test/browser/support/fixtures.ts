import { expect, test as baseTest } from '@playwright/test';
import { AppDriver } from './app-driver';

/** A test that uses `app` fails on any console error and on any request that leaves the dev server. */
export const test = baseTest.extend({
  app: async ({ page, context, baseURL }, provide) => {
    const violations = [];
    function checkUrl(url) {
      const { protocol, host } = new URL(url);
      const isLocal = ['blob:', 'data:'].includes(protocol) || host === new URL(baseURL).host;
      if (!isLocal) violations.push(`External request: ${url}`);
    }
    context.on('request', (request) => checkUrl(request.url()));
    page.on('websocket', (socket) => checkUrl(socket.url()));
    page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    await provide(new AppDriver(page));
    expect(violations).toEqual([]);
  },
});
