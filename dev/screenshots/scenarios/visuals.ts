import type { SourceContent } from '@cuebook/core/content';
import type { MindNode } from '@cuebook/core/notes';
import type { Source } from '@cuebook/core/source';
import { readSourceContent } from '@cuebook/functions/modules/content/sourceStore';
import type { Page } from 'playwright-core';
import { saveSource } from '../../tests/support/seedSource';
import type { Preview } from '../preview';
import type { ScenarioContext } from '../scenario';

const LONG_TITLE =
  'Why the Calvin cycle stops at night even though none of its own steps needs any light';

/** Until every frame has an image, at full size where it is wider than a thumbnail. */
async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(`[...document.querySelectorAll('[data-testid=frameImage]')].every(
    (frame) => [...frame.querySelectorAll('img')].some((image) => image.naturalWidth >= 2 * frame.offsetWidth))`);
}

async function captureVisuals({ sampleAccount, openPreview }: ScenarioContext): Promise<void> {
  const { page, ...preview } = await openPreview(sampleAccount);
  await preview.navigate(`/source/${sampleAccount.lecture.id}?tab=visuals`);
  await page.getByRole('button', { name: /^Open diagram: Two linked/ }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await waitForImages(page);
  await preview.capture('visuals-viewer');
  await preview.captureNarrow('visuals-viewer');
  await page.getByRole('tab', { name: 'Text on screen' }).click();
  await page.getByTestId('frameViewport').dblclick({ position: { x: 90, y: 180 }, delay: 50 });
  await preview.capture('visuals-viewer-zoomed');
  await page.getByRole('button', { name: 'Close' }).click();
  await waitForImages(page);
  await preview.capture('visuals-full');
  await preview.captureNarrow('visuals-full');
  await page.getByRole('button', { name: /^Diagrams/ }).click();
  await waitForImages(page);
  await preview.capture('visuals-filtered');
  await preview.setOnline(false);
  await preview.capture('visuals-offline');
  await preview.setOnline(true);
  await preview.navigate(`/source/${sampleAccount.meeting.id}?tab=visuals`);
  await page.getByText('This one is audio only').waitFor();
  await preview.capture('visuals-empty');
}

async function captureMindMap({ sampleAccount, openPreview }: ScenarioContext): Promise<void> {
  const { page, ...preview } = await openPreview(sampleAccount);
  await preview.navigate(`/source/${sampleAccount.lecture.id}?tab=mindMap`);
  await page
    .getByRole('button', { name: /^Play from 3 minutes 4/ })
    .first()
    .dispatchEvent('click');
  await page.waitForFunction('document.querySelector("video")?.played.length > 0');
  await page.getByRole('button', { name: 'Pause' }).last().click();
  await preview.capture('mindMap-full');
  await preview.captureNarrow('mindMap-full');
  await page.getByRole('button', { name: 'Show the whole map' }).click();
  await preview.capture('mindMap-fitted');
  await page.getByRole('tab', { name: 'Outline' }).click();
  await preview.capture('mindMap-outline');
  await preview.captureNarrow('mindMap-outline');
  await page.getByRole('button', { name: 'Collapse all' }).click();
  await page.getByRole('tab', { name: 'Map', exact: true }).click();
  await preview.capture('mindMap-collapsed');
  await preview.navigate(`/source/${sampleAccount.meeting.id}?tab=mindMap`);
  await preview.setOnline(false);
  await preview.capture('mindMap-offline');
}

/** Opens the Visuals tab of an edited copy of the lecture in a new account, which cannot load its images. */
async function openLectureCopy(
  { client, sampleAccount: { lecture }, createAccount, openPreview }: ScenarioContext,
  sourceFields: Partial<Source>,
  editContent: (content: SourceContent) => SourceContent,
): Promise<Preview> {
  const account = await createAccount();
  const content = await readSourceContent(client, { userId: lecture.userId, sourceId: lecture.id });
  await saveSource(client.firestore, {
    address: { userId: account.userId, sourceId: lecture.id },
    source: { ...lecture, ...sourceFields, userId: account.userId },
    content: editContent(content),
    segments: [],
  });
  const preview = await openPreview(account);
  await preview.navigate(`/source/${lecture.id}?tab=visuals`);
  await preview.page.getByRole('tab', { name: /^Mind map/ }).waitFor();
  return preview;
}

function editMindNodes(
  content: SourceContent,
  edit: (nodes: MindNode[]) => MindNode[],
): SourceContent {
  return {
    ...content,
    notes: content.notes && { ...content.notes, mindNodes: edit(content.notes.mindNodes) },
  };
}

async function captureBothTabs(preview: Preview, state: string): Promise<void> {
  await preview.capture(`visuals-${state}`);
  await preview.page.getByRole('tab', { name: /^Mind map/ }).click();
  await preview.capture(`mindMap-${state}`);
}

/** Repeats the lecture's branches until there are 300 nodes, then expands all and drags the map. */
async function captureLargeMindMap(context: ScenarioContext): Promise<void> {
  const { page, ...preview } = await openLectureCopy(context, {}, (content) =>
    editMindNodes(content, ([root, ...nodes]) => {
      const copies = Array.from({ length: Math.ceil(300 / nodes.length) }, (_, copy) =>
        nodes.map((node) => ({
          ...node,
          id: `${node.id}-copy${copy}`,
          parentId: node.parentId === root?.id ? root.id : `${node.parentId}-copy${copy}`,
          order: node.order + copy * nodes.length,
        })),
      );
      return root ? [root, ...copies.flat()] : [];
    }),
  );
  await page.getByRole('tab', { name: 'Mind map' }).click();
  await preview.capture('mindMap-large');
  await page.getByRole('tab', { name: 'Outline' }).click();
  await page.getByRole('button', { name: 'Expand all' }).click();
  await page.getByRole('tab', { name: 'Map', exact: true }).click();
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await page.mouse.move(10, 700);
  await page.mouse.down();
  await page.mouse.move(10, 300, { steps: 10 });
  await page.mouse.up();
  await preview.capture('mindMap-large-expanded');
}

async function captureEdgeCases(context: ScenarioContext): Promise<void> {
  const longTitles = await openLectureCopy(context, { title: LONG_TITLE }, (content) => ({
    ...editMindNodes(content, (nodes) => nodes.map((node) => ({ ...node, title: LONG_TITLE }))),
    frames: content.frames.map((frame) => ({ ...frame, caption: LONG_TITLE })),
  }));
  await longTitles.page.getByRole('button', { name: /^Charts/ }).waitFor();
  await captureBothTabs(longTitles, 'long-titles');

  const noResults = await openLectureCopy(context, {}, (content) => ({
    ...editMindNodes(content, (nodes) => nodes.slice(0, 1)),
    frames: [],
  }));
  await noResults.page.getByText('No visuals found').waitFor();
  await captureBothTabs(noResults, 'nothing-found');

  const processing = await openLectureCopy(
    context,
    { status: 'processing', stepsDone: ['upload', 'transcript'] },
    (content) => ({ ...content, notes: null, frames: [] }),
  );
  await captureBothTabs(processing, 'loading');
}

export async function captureScreens(context: ScenarioContext): Promise<void> {
  await captureVisuals(context);
  await captureMindMap(context);
  await captureLargeMindMap(context);
  await captureEdgeCases(context);
}
