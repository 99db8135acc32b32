import { expect, test as baseTest } from '@playwright/test';

export { openPreview, openTab, pressButton } from '@dev/browser/preview-page';
export { expect };

/** Every test fails on an uncaught error, and on a request to another origin, which is blocked. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, runTest) => {
    const previewOrigin = new URL(baseURL!).origin;
    const externalUrls: string[] = [];
    const pageErrors: string[] = [];
    await context.route(
      (url) => url.origin !== previewOrigin,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );
    context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));

    await runTest(context);

    expect(externalUrls, `requests outside ${previewOrigin}`).toEqual([]);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
