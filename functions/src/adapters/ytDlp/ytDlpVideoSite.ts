import { CuebookError } from '@cuebook/core/errors';
import { getWatchUrl } from '@cuebook/core/links';
import type { VideoReference } from '@cuebook/core/source';
import { parseSubtitles } from '@cuebook/core/subtitles';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { VideoSite } from '../../ports/videoSite';
import { logError } from '../../runtime/log';
import { resolveShortLink } from './resolveShortLink';
import { runYtDlp, streamYtDlp } from './runYtDlp';
import {
  convertToMetadata,
  selectCaptionTrack,
  videoInfoSchema,
  type CaptionTrack,
} from './videoInfo';

/**
 * Formats over HTTP or DASH only: yt-dlp writes those to a pipe itself, without ffmpeg.
 * `lang` prefers the original audio to dubbed tracks; 720p is enough to read slides, and H.264
 * lets slide capture skip frames cheaply.
 */
const TRACK_ARGUMENTS = {
  audio: ['--format', '(bestaudio/best)[protocol^=http]', '--format-sort', 'lang,abr~96,+size'],
  video: [
    '--format',
    '(bestvideo/best)[protocol^=http]',
    '--format-sort',
    'res:720,vcodec:h264,fps:30',
  ],
};

export function createYtDlpVideoSite({ ytDlpPath }: { ytDlpPath: string }): VideoSite {
  async function readInfoJson(video: VideoReference): Promise<string> {
    // The Bilibili extractor lists subtitles only with `--write-subs`; a JSON dump writes no file.
    const commandArguments = ['--dump-single-json', '--write-subs', '--', getWatchUrl(video)];
    const { stdout, stderr } = await runYtDlp(ytDlpPath, commandArguments);
    if (stderr.includes('only the preview')) {
      throw new CuebookError('source_unavailable', 'Bilibili serves only a preview of the video');
    }
    return stdout;
  }

  async function downloadCaptions(infoJson: string, track: CaptionTrack): Promise<string> {
    const directory = await mkdtemp(join(tmpdir(), 'captions-'));
    try {
      const commandArguments = [
        ...['--load-info-json', '-', '--skip-download'],
        track.isAutomatic ? '--write-auto-subs' : '--write-subs',
        ...['--sub-langs', track.key, '--sub-format', 'vtt/srt'],
        ...['--paths', directory, '--output', 'captions'],
      ];
      await runYtDlp(ytDlpPath, commandArguments, infoJson);
      const [fileName] = await readdir(directory);
      return fileName ? await readFile(join(directory, fileName), 'utf8') : '';
    } finally {
      await rm(directory, { recursive: true });
    }
  }

  return {
    resolveShortLink,

    async getMetadata(video) {
      return convertToMetadata(videoInfoSchema.parse(JSON.parse(await readInfoJson(video))));
    },

    async getCaptions(video, language) {
      const infoJson = await readInfoJson(video);
      const track = selectCaptionTrack(videoInfoSchema.parse(JSON.parse(infoJson)), language);
      if (!track) return null;
      try {
        const sentences = parseSubtitles(await downloadCaptions(infoJson, track));
        return { language: track.language, sentences };
      } catch (error) {
        // YouTube often refuses or empties captions while it serves the audio, which is then recognized.
        logError('Caption track is unusable', error, { site: video.site, track: track.key });
        return null;
      }
    },

    downloadTrack(video, track) {
      const commandArguments = [...TRACK_ARGUMENTS[track], '--output', '-'];
      const chunks = streamYtDlp(ytDlpPath, [...commandArguments, '--', getWatchUrl(video)]);
      return Readable.from(chunks, { objectMode: false });
    },
  };
}
