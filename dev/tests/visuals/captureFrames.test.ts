import { captureFrames } from '@cuebook/functions/analysis/visuals/captureFrames';
import { detectScenes } from '@cuebook/functions/analysis/visuals/detectScenes';
import { probeVideoStream } from '@cuebook/functions/analysis/visuals/videoStream';
import { execa } from 'execa';
import express from 'express';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { generateSyntheticLecture } from '../../bench/syntheticLecture';
import { computeSlideMetrics, countSlideMatches } from '../../eval/slideMetrics';
import { drawMassChart } from '../../samples/slides/charts';
import { drawCalvinCycle } from '../../samples/slides/diagrams';
import { drawBulletSlide } from '../../samples/slides/textSlides';
import { startHttpServer } from '../../standIns/httpServer';

const PROGRAMS = { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' };
const LECTURE = { durationSec: 60, slideCount: 5 };
const SMALL_VIDEO_FILTERS = ['fps=4', 'scale=640:360'];
const X264 = ['-c:v', 'libx264', '-preset', 'superfast'];
const EXACT_MATCH = { slidePrecision: 1, slideRecall: 1 };

let directory;
let fileServer;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'cuebook-visuals-test-'));
  fileServer = await startHttpServer(express().use(express.static(directory)));
});

afterAll(async () => {
  await fileServer.stop();
  await rm(directory, { recursive: true });
});

function getInput(fileName, durationSec) {
  const inputUrl = `${fileServer.url}/${fileName}`;
  return { programs: PROGRAMS, inputUrl, durationMs: durationSec * 1000 };
}

async function runFfmpeg(commandLine) {
  await execa('ffmpeg', ['-v', 'error', ...commandLine.split(' ')], { cwd: directory });
}

async function captureAllFrames(fileName, durationSec) {
  const frames = [];
  for await (const frame of captureFrames(getInput(fileName, durationSec))) frames.push(frame);
  return frames;
}

/** Shows each SVG image for four seconds. */
async function encodeSlides(name, svgImages, filter = 'null') {
  for (const [index, svg] of svgImages.entries()) {
    await sharp(Buffer.from(svg)).toFile(join(directory, `${name}${index}.png`));
  }
  await runFfmpeg(
    `-framerate 1/4 -i ${name}%d.png -vf ${filter},fps=2,format=yuv420p -preset superfast ${name}.mp4`,
  );
}

/** Writes the track header's display matrix, for which ffmpeg's option differs between versions. */
async function setCounterclockwiseRotation(fileName) {
  const file = await readFile(join(directory, fileName));
  const matrixOffset = file.lastIndexOf('tkhd') + 44;
  [0, -1, 0, 1, 0].forEach((value, index) =>
    file.writeInt32BE(value << 16, matrixOffset + index * 4),
  );
  await writeFile(join(directory, fileName), file);
}

function generateLecture(fileName, options) {
  return generateSyntheticLecture({
    ...LECTURE,
    ...options,
    outputPath: join(directory, fileName),
  });
}

async function scoreDetection(fileName, slides, timeBudgetMs?) {
  const video = await probeVideoStream(getInput(fileName, LECTURE.durationSec));
  const scenes = await detectScenes(video, timeBudgetMs);
  const frames = scenes.map(({ view }) => ({ imageTimeMs: view.sample.timeMs, caption: '' }));
  return computeSlideMetrics([countSlideMatches(slides, frames)]);
}

describe('detectScenes keeps one fully built frame per slide', () => {
  it.each([
    [
      'with a presenter, a cursor and camera noise',
      'camera.mp4',
      {
        hasPresenter: true,
        theme: 'dark',
        filters: [...SMALL_VIDEO_FILTERS, 'noise=alls=10:allf=t'],
        encoderOptions: [...X264, '-g', '40'],
      },
    ],
    [
      'with a single key frame',
      'oneKeyFrame.mkv',
      {
        seed: 2,
        filters: SMALL_VIDEO_FILTERS,
        encoderOptions: [...X264, '-x264-params', 'keyint=infinite:scenecut=0'],
      },
    ],
    [
      'in VP9',
      'vp9.webm',
      {
        seed: 3,
        filters: SMALL_VIDEO_FILTERS,
        encoderOptions: '-c:v libvpx-vp9 -deadline realtime -cpu-used 8 -g 24'.split(' '),
      },
    ],
  ])('%s', async (_, fileName, options) => {
    const slides = await generateLecture(fileName, options);
    expect(await scoreDetection(fileName, slides)).toMatchObject(EXACT_MATCH);
  });
});

describe('detectScenes with a key frame inside a cross-fade', () => {
  it('keeps the build step that precedes the fade', async () => {
    const slide = { title: 'Leaves', bullets: ['Chlorophyll absorbs blue', 'Stomata admit air'] };
    const fullSlide = drawBulletSlide(slide, 2);
    const blend = fullSlide.replace('</svg>', `<g opacity="0.5">${drawCalvinCycle()}</g></svg>`);
    await encodeSlides('steps', [drawBulletSlide(slide, 1), fullSlide, blend, drawCalvinCycle()]);
    // Leaves one frame of the blend, at eight seconds, and makes it the second key frame.
    await runFfmpeg(
      '-i steps.mp4 -vf select=lte(t\\,8)+gte(t\\,12),setpts=N/2/TB -g 16 -sc_threshold 0 fade.mp4',
    );

    const [scene] = await detectScenes(await probeVideoStream(getInput('fade.mp4', 12.5)));

    expect(scene.view).toMatchObject({ startMs: 4000, endMs: 8000 });
  });
});

describe('detectScenes without time', () => {
  it('still finds the slides that key frames show', async () => {
    const slides = await generateLecture('hurried.mp4', {
      filters: SMALL_VIDEO_FILTERS,
      encoderOptions: [...X264, '-g', '20', '-sc_threshold', '0'],
    });
    expect((await scoreDetection('hurried.mp4', slides, 0)).slideRecall).toBeGreaterThanOrEqual(
      0.6,
    );
  });
});

describe('captureFrames', () => {
  describe('on a text slide, a chart and a diagram', () => {
    let frames;

    beforeAll(async () => {
      const textSlide = {
        title: 'Leaves and light',
        bullets: ['Chlorophyll absorbs blue', 'Stomata admit air'],
      };
      await encodeSlides('deck', [
        drawBulletSlide(textSlide, 2),
        drawMassChart(),
        drawCalvinCycle(),
      ]);
      frames = await captureAllFrames('deck.mp4', 12);
    });

    it('tells the kinds apart', () => {
      expect(frames.map((frame) => frame.kind)).toEqual(['slide', 'chart', 'diagram']);
    });

    it('captions each frame with its title', () => {
      expect(frames.map((frame) => frame.caption)).toEqual([
        'Leaves and light',
        'What dry wood is made of',
        'The Calvin cycle',
      ]);
    });

    it('reads the text', () => {
      expect(frames[0].text).toContain('Stomata admit air');
    });

    it('times each frame by its first appearance', () => {
      expect(frames.map((frame) => frame.timeMs)).toEqual([0, 4000, 8000]);
    });

    it('makes a JPEG thumbnail', async () => {
      expect(await sharp(frames[0].thumbnail).metadata()).toMatchObject({
        format: 'jpeg',
        width: 480,
        height: 270,
      });
    });
  });

  it('stores the picture that is on screen at a variable frame rate', async () => {
    const slides = await generateLecture('variable.mp4', {
      seed: 4,
      slideCount: 4,
      isVariableFrameRate: true,
    });
    const frames = await captureAllFrames('variable.mp4', LECTURE.durationSec);
    expect(computeSlideMetrics([countSlideMatches(slides, frames)])).toEqual({
      ...EXACT_MATCH,
      slideTitleAccuracy: 1,
    });
  });

  it('turns a rotated portrait video upright', async () => {
    await encodeSlides(
      'rotated',
      [drawCalvinCycle()],
      'scale=720:406,setsar=1,pad=720:1280,transpose=clock',
    );
    await setCounterclockwiseRotation('rotated.mp4');
    expect(await captureAllFrames('rotated.mp4', 4)).toMatchObject([
      { width: 720, height: 1280, caption: 'The Calvin cycle' },
    ]);
  });

  it('gives no caption or text for a script without language data', async () => {
    const slide = {
      title: 'Основы фотосинтеза',
      bullets: ['Растения используют свет', 'Кислород образуется из воды'],
    };
    await encodeSlides('cyrillic', [drawBulletSlide(slide, 2)]);
    expect(await captureAllFrames('cyrillic.mp4', 4)).toMatchObject([
      { kind: 'slide', caption: '', text: '' },
    ]);
  });

  it('keeps a few key frames of a video without slides', async () => {
    await runFfmpeg(
      '-f lavfi -i mandelbrot=s=320x180:r=2:start_scale=0.3:end_scale=0.003:end_pts=80:maxiter=200 -t 40 -g 10 -preset superfast zoom.mp4',
    );
    const kinds = (await captureAllFrames('zoom.mp4', 40)).map((frame) => frame.kind);
    expect(kinds.join()).toMatch(/^frame(,frame){1,3}$/);
  });

  it('keeps nothing of a black video', async () => {
    await runFfmpeg('-f lavfi -i color=black:s=320x180:r=2 -t 10 black.mp4');
    expect(await captureAllFrames('black.mp4', 10)).toEqual([]);
  });

  it('keeps nothing of an audio file', async () => {
    await runFfmpeg('-f lavfi -i sine -t 1 tone.m4a');
    expect(await captureAllFrames('tone.m4a', 1)).toEqual([]);
  });
});
