import { expect, test as baseTest } from '@playwright/test';

interface Fixtures {
  /** Console errors and uncaught exceptions that the test provokes on purpose. */
  expectedError: RegExp | null;
}

/**
 * Playwright's `test`, with the network cut. A test fails if the page throws, logs an error, or
 * requests anything outside the preview's own origin.
 */
export const test = baseTest.extend<Fixtures>({
  expectedError: [null, { option: true }],

  context: async ({ context, baseURL, expectedError }, runTest) => {
    const previewOrigin = new URL(baseURL!).origin;
    const externalUrls: string[] = [];
    const errors: string[] = [];
    await context.route(
      url => url.origin !== previewOrigin,
      route => {
        externalUrls.push(route.request().url());
        return route.abort('internetdisconnected');
      },
    );
    context.on('weberror', webError => errors.push(String(webError.error().stack)));
    context.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });

    await runTest(context);

    expect(externalUrls, 'requests outside the preview').toEqual([]);
    expect(
      errors.filter(error => !expectedError?.test(error)),
      'page and console errors',
    ).toEqual([]);
  },
});
