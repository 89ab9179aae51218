import type { VideoReference } from '@cuebook/core/source';
import { parseSubtitles } from '@cuebook/core/subtitles';
import type { VideoSite } from '@cuebook/functions/ports/videoSite';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { Sample } from '../../samples/sampleLibrary';

const SAMPLE_LANGUAGE = 'en';

/** Serves the samples that have a video ID from disk, and passes every other video to `otherSite`. */
export function createSampleVideoSite(samples: Sample[], otherSite: VideoSite): VideoSite {
  const findSample = ({ videoId }: VideoReference): Sample | undefined =>
    samples.find((sample) => sample.video?.videoId === videoId);

  return {
    resolveShortLink: (url) => otherSite.resolveShortLink(url),

    async getMetadata(video) {
      const sample = findSample(video);
      if (!sample?.video) return otherSite.getMetadata(video);
      const thumbnail = await readFile(sample.video.thumbnailPath, 'base64');
      return {
        title: sample.title,
        channel: sample.video.channel,
        thumbnailUrl: `data:image/jpeg;base64,${thumbnail}`,
        durationSec: sample.durationSec,
        chapters: sample.video.chapters,
      };
    },

    async getCaptions(video, language) {
      const sample = findSample(video);
      if (!sample) return otherSite.getCaptions(video, language);
      if (language !== 'auto' && language !== SAMPLE_LANGUAGE) return null;
      const sentences = parseSubtitles(await readFile(sample.subtitlePath, 'utf8'));
      return { language: SAMPLE_LANGUAGE, sentences };
    },

    downloadTrack(video, track) {
      const sample = findSample(video);
      return sample ? createReadStream(sample.mediaPath) : otherSite.downloadTrack(video, track);
    },
  };
}
