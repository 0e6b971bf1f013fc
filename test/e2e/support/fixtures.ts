import { test as baseTest, expect } from '@playwright/test';

import { Touchscreen } from './Touchscreen';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** A test that also fails on a console error, an uncaught error or a request to another host. */
export const test = baseTest.extend<{ touchscreen: Touchscreen }>({
  async context({ context }, runTest) {
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(`uncaught error: ${webError.error().stack}`));
    context.on('console', (message) => {
      if (message.type() === 'error') errors.push(`console error: ${message.text()}`);
    });
    await context.route(
      ({ hostname }) => !LOOPBACK_HOSTNAMES.includes(hostname),
      (route) => {
        errors.push(`network request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(context);

    expect(errors).toEqual([]);
  },
  async touchscreen({ context, page }, runTest) {
    await runTest(new Touchscreen(await context.newCDPSession(page)));
  },
});
