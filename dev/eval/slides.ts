import { captureFrames } from '@cuebook/functions/analysis/visuals/captureFrames';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { Evaluation } from './evaluation';
import { computeSlideMetrics, countSlideMatches, referenceSlideSchema } from './slideMetrics';

const labelSchema = z.object({
  video: z.string(),
  durationMs: z.number(),
  slides: z.array(referenceSlideSchema),
});

/** Captures the frames of every labelled video in `slides/`. */
export async function evaluateSlides(dataDirectory: string): Promise<Evaluation> {
  const directory = join(dataDirectory, 'slides');
  const labelFileNames = (await readdir(directory)).filter((name) => name.endsWith('.json'));
  const predictions = [];
  for (const fileName of labelFileNames.sort()) {
    const label = labelSchema.parse(JSON.parse(await readFile(join(directory, fileName), 'utf8')));
    const frames = [];
    for await (const { image, thumbnail, ...frame } of captureFrames({
      programs: { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' },
      inputUrl: join(directory, label.video),
      durationMs: label.durationMs,
    })) {
      frames.push(frame);
    }
    predictions.push({
      video: label.video,
      counts: countSlideMatches(label.slides, frames),
      frames,
    });
  }
  return { metrics: computeSlideMetrics(predictions.map(({ counts }) => counts)), predictions };
}
