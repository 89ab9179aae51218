import type { ScenarioContext } from '../scenario';

export async function captureScreens({
  sampleAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const preview = await openPreview(sampleAccount);
  await preview.page.getByText(sampleAccount.lecture.title).waitFor();
  await preview.capture('library-full');
  await preview.navigate(`/source/${sampleAccount.lecture.id}`);
  await preview.page.getByText('Key points').waitFor();
  await preview.capture('summary-full');
}
