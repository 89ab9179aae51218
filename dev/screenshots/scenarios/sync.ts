import { getSourcePath } from '@cuebook/core/paths';
import { seedSource } from '../../tests/support/seedSource';
import type { ScenarioContext } from '../scenario';

export async function captureScreens({
  client,
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const account = await createAccount();
  const { page, ...preview } = await openPreview(account);
  await page.getByText('Add your first video or recording').waitFor();

  // The source arrives after the app has gone offline, so its content is not prefetched.
  await preview.setOnline(false);
  const { address } = await seedSource(client.firestore, account.userId, ['Welcome back.'], {
    title: 'Seminar, week 3',
  });
  await page.getByText('Seminar, week 3').click();
  await page.getByText('Not on this phone yet').waitFor();
  await preview.capture('source-not-cached');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByLabel('Title').fill('Seminar: enzymes');
  await preview.capture('source-rename');
  await page.getByRole('button', { name: 'Save' }).click();
  await preview.goBack();
  await client.firestore.doc(getSourcePath(address)).delete();
  await preview.setOnline(true);
  await page.getByRole('button', { name: 'Review' }).waitFor();
  await preview.capture('library-error');
  await page.getByRole('button', { name: 'Review' }).click();
  await preview.capture('library-unsaved-changes');
}
