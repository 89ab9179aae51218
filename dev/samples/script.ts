/** A voice of ffmpeg's flite filter with a 16 kHz sample rate. */
export type Voice = 'awb' | 'rms' | 'slt';

export interface Speaker {
  role: string;
  voice: Voice;
}

export interface ConversationScript {
  title: string;
  format: 'm4a' | 'mp3';
  turns: [speaker: Speaker, text: string][];
}

export interface LectureScript {
  title: string;
  voice: Voice;
  durationSec: number;
  chapters: {
    title: string;
    /** One SVG image and the narration over it. Each build step of a slide is a scene. */
    scenes: { svg: string; narration: string }[];
  }[];
}
