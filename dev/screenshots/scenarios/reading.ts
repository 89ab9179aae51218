import { buildSource, saveSource } from '../../tests/support/seedSource';
import type { ScenarioContext } from '../scenario';

const TABLET_VIEWPORT = { width: 820, height: 600 };
/** The dev translator has no right-to-left language, so these pairs are given. */
const ARABIC_PAIRS = [
  ['Plants make sugar from light, water and air.', 'تصنع النباتات السكر من الضوء والماء والهواء.'],
  ['Where does the oxygen come from?', 'من أين يأتي الأكسجين؟'],
  ['It comes from water, which the leaf splits.', 'يأتي من الماء الذي تشطره الورقة.'],
] as const;

async function captureLecture({ sampleAccount, openPreview }: ScenarioContext): Promise<void> {
  const { page, ...preview } = await openPreview(sampleAccount);
  await preview.navigate(`/source/${sampleAccount.lecture.id}`);
  await page
    .getByRole('heading', { name: 'Insights' })
    .evaluate((heading) => heading.scrollIntoView());
  await preview.capture('summary-insights');
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await page
    .getByRole('button', { name: /^Play from/ })
    .nth(1)
    .click();
  await page.waitForFunction('document.querySelector("video")?.currentTime > 1');
  await preview.capture('transcript-video');
  await page.getByRole('button', { name: 'Speaker 1' }).nth(1).click();
  await preview.capture('transcript-rename-speaker');
}

async function captureRightToLeft({
  client,
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const account = await createAccount();
  const fixture = buildSource(
    account.userId,
    ARABIC_PAIRS.map(([text]) => text),
    { title: 'Photosynthesis', targetLang: 'ar' },
  );
  const textBySegmentId = Object.fromEntries(
    fixture.segments.map(({ id }, index) => [id, ARABIC_PAIRS[index]?.[1] ?? '']),
  );
  fixture.content.translationPages = [
    { id: 'ar-p00000000', language: 'ar', pageId: 'p00000000', textBySegmentId },
  ];
  fixture.content.translations = [
    { id: 'ar', status: 'ready', translatedPageCount: 1, pageCount: 1 },
  ];
  await saveSource(client.firestore, fixture);

  const { page, ...preview } = await openPreview(account);
  await preview.navigate(`/source/${fixture.source.id}?tab=transcript`);
  await page.getByText(ARABIC_PAIRS[0][1]).waitFor();
  await preview.capture('transcript-right-to-left');
  await page.setViewportSize(TABLET_VIEWPORT);
  await preview.capture('transcript-columns');
}

export async function captureScreens(context: ScenarioContext): Promise<void> {
  await captureLecture(context);
  await captureRightToLeft(context);
}
