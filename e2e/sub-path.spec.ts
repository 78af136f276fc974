import { expect, test } from './support/fixtures';

const NOTICE = 'must be served at the root of a host name';

test('A proxy at a sub-path: the page says why the app cannot start', async ({ page, server }) => {
  await page.route('**/*', async (route) => {
    const path = /^\/bonsai(\/.*)/.exec(new URL(route.request().url()).pathname)?.[1];
    if (!path) return route.fulfill({ status: 404 });
    return route.fulfill({ response: await route.fetch({ url: server.url + path }) });
  });
  await page.goto('/bonsai/');
  await expect(page.getByText(NOTICE)).toBeVisible();

  // At the root it does not show, even while the app has yet to arrive.
  await page.unrouteAll();
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText(NOTICE)).toBeAttached();
  await expect(page.getByText(NOTICE)).toBeHidden();
});
