import { searchEndpoint } from '@cuebook/core/api/search';
import type { ScenarioContext } from '../scenario';

const SEARCH_URL = `**${searchEndpoint.path}`;

export async function captureScreens({
  sampleAccount,
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const preview = await openPreview(sampleAccount);
  const { page } = preview;
  const field = page.getByRole('searchbox', { name: 'Search everything' });
  async function submitQuery(query: string, expectedText: string | RegExp): Promise<void> {
    await field.fill(query);
    await field.press('Enter');
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  }

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByText('Find any moment').waitFor();
  await preview.capture('search-start');

  await submitQuery('blue light', /most strongly/);
  await preview.capture('search-full');
  await preview.captureNarrow('search-full');

  await submitQuery('rubisco', 'Text on a slide');
  await page.getByRole('button', { name: 'Slides', exact: true }).click();
  await page.getByRole('button', { name: /^Slides \d/ }).waitFor();
  await page
    .getByText(/^Transcript ·/)
    .first()
    .waitFor({ state: 'hidden' });
  await preview.capture('search-slides');
  await page.getByRole('button', { name: 'All', exact: true }).last().click();

  await submitQuery('caffeine half life espresso', /No moment has all/);
  await preview.capture('search-partial');
  await submitQuery('quantum gravity', 'No results');
  await preview.capture('search-no-results');

  await field.fill('');
  await page.getByRole('heading', { name: 'Recent' }).waitFor();
  await preview.capture('search-recent');

  await page.route(SEARCH_URL, () => undefined);
  await field.fill('oxygen');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await preview.capture('search-loading');

  await page.route(SEARCH_URL, (route) => route.abort());
  await submitQuery('melatonin', /only from this phone/);
  await preview.capture('search-error');

  await preview.setOnline(false);
  await submitQuery('launch date', /The last topic/);
  await preview.capture('search-offline');

  const emptyPreview = await openPreview(await createAccount());
  await emptyPreview.page.getByRole('tab', { name: 'Search' }).click();
  await emptyPreview.page.getByText('Nothing to search yet').waitFor();
  await emptyPreview.capture('search-empty');
}
