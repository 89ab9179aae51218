import { useMindMapStore } from '@cuebook/mobile/features/mindMap/mindMapStore';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSource } from '../support/seedSource';
import { fakePlayers } from './support/fakePlayers';
import { pressButton } from './support/screenActions';
import { backend, createTestAccount } from './support/testBackend';
import { launchApp } from './support/testPhone';

/** Six seconds each. */
const TEXTS = Array.from({ length: 100 }, (_, index) => `Line ${index}.`);

function buildNotes(sourceId) {
  const sections = [
    { id: 'pigments', title: 'Pigments', startMs: 0, endMs: 420_000 },
    { id: 'cycle', title: 'Calvin cycle', startMs: 420_000, endMs: 600_000 },
  ];
  const mindNodes = [
    ['root', null, 'Photosynthesis', 0, 'pigments'],
    ['pigments', 'root', 'Pigments', 0, 'pigments'],
    ['chlorophyll', 'pigments', 'Chlorophyll', 30_000, 'pigments'],
    ['cycle', 'root', 'Calvin cycle', 420_000, 'cycle'],
    ['rubisco', 'cycle', 'Rubisco', 480_000, 'cycle'],
  ].map(([id, parentId, title, startMs, sectionId], order) => ({
    id,
    sourceId,
    parentId,
    order,
    title,
    startMs,
    sectionId,
  }));
  const summary = {
    sourceId,
    overview: 'Plants make sugar.',
    keyPoints: [],
    insights: [],
    actionItems: [],
    lang: 'en',
    generator: 'extractive',
    generatedAt: 0,
  };
  return { summary, sections, mindNodes };
}

function buildFrames({ source, segments }) {
  return [
    ['slide', 'Leaves', [0, 1, 20]],
    ['chart', 'Absorption', [2, 3]],
    ['slide', 'Sugar', [4]],
  ].map(([kind, caption, segmentIndexes]) => ({
    id: caption,
    sourceId: source.id,
    timeMs: segments[segmentIndexes[0]].startMs,
    imageKey: `${source.mediaKey}-${caption}.jpg`,
    thumbnailKey: `${source.mediaKey}-${caption}-small.jpg`,
    width: 1280,
    height: 720,
    kind,
    caption,
    text: `Text of ${caption}`,
    segmentIds: segmentIndexes.map((index) => segments[index].id),
  }));
}

/** Resolves to the player. */
async function launchTab(tab, mimeType = 'video/mp4') {
  const account = await createTestAccount();
  const fixture = buildSource(account.userId, TEXTS, { mimeType });
  fixture.content.notes = buildNotes(fixture.source.id);
  fixture.content.frames = mimeType.startsWith('video/') ? buildFrames(fixture) : [];
  await backend.saveSource(fixture);
  await launchApp({ account, url: `/source/${fixture.source.id}?tab=${tab}` });
  await waitFor(() => expect(fakePlayers.length).toBe(1));
  return fakePlayers[0];
}

async function reportLayout(testId) {
  fireEvent(await screen.findByTestId(testId), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

async function launchMindMap() {
  const player = await launchTab('mindMap');
  await reportLayout('mindMapViewport');
  return player;
}

function countButtons(name, options = {}) {
  return screen.queryAllByRole('button', { name, ...options }).length;
}

beforeEach(() => useMindMapStore.setState(useMindMapStore.getInitialState()));

describe('Mind map', () => {
  test('acceptance 6: tapping a node scrolls the transcript to its section and seeks to its startMs', async () => {
    const player = await launchMindMap();

    await pressButton('Calvin cycle');

    expect(player).toMatchObject({ currentTime: 420, playing: true });
    expect(await screen.findByText('Line 70.')).toBeOnTheScreen();
    expect(screen.queryAllByText('Line 0.').length).toBe(0);
  });

  test('a timestamp plays and highlights its branch without leaving the map', async () => {
    const player = await launchMindMap();

    await pressButton('Play from 8 minutes');

    expect(player.currentTime).toBe(480);
    const highlightCounts = ['Pigments', 'Calvin cycle', 'Rubisco'].map((name) =>
      countButtons(name, { selected: true }),
    );
    expect(highlightCounts).toEqual([0, 1, 1]);
  });

  test('a branch collapsed in the map is collapsed in the outline', async () => {
    await launchMindMap();

    await pressButton('Collapse Pigments');
    fireEvent.press(screen.getByRole('tab', { name: 'Outline' }));

    await screen.findByText('Rubisco');
    expect(countButtons('Chlorophyll')).toBe(0);
  });

  test('the outline is still open after a visit to the transcript', async () => {
    await launchMindMap();
    fireEvent.press(screen.getByRole('tab', { name: 'Outline' }));
    await pressButton('Rubisco');
    await screen.findByText('Line 80.');

    fireEvent.press(screen.getByRole('tab', { name: 'Mind map' }));

    expect(screen.getByRole('tab', { name: 'Outline' })).toBeSelected();
  });
});

describe('Visuals', () => {
  test('tapping a frame shows it in full and seeks to it', async () => {
    const player = await launchTab('visuals');

    await pressButton('Open chart: Absorption');
    await reportLayout('frameViewport');

    expect(screen.getByRole('img', { name: 'Absorption' })).toBeOnTheScreen();
    expect(player.currentTime).toBe(12);
  });

  test('the viewer pages through the frames of the selected kind', async () => {
    await launchTab('visuals');
    await pressButton('Slides 2');
    await pressButton('Open slide: Leaves');

    await pressButton('Next');
    fireEvent.press(screen.getByRole('tab', { name: 'Text on screen' }));

    expect(screen.getByText('Text of Sugar')).toBeOnTheScreen();
  });

  test('a slide is highlighted again when the presenter returns to it', async () => {
    await launchTab('visuals');
    await pressButton('Open slide: Leaves');

    await pressButton('Play from 2 minutes');
    await pressButton('Close');

    expect(countButtons('Open slide: Leaves', { selected: true })).toBe(1);
  });

  test('an audio source explains why it has no visuals', async () => {
    await launchTab('visuals', 'audio/mp4');

    expect(await screen.findByText('This one is audio only')).toBeOnTheScreen();
  });
});
