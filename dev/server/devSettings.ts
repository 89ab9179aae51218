import type { SettingValues } from '@cuebook/functions/settings';
import type { Sample } from '../samples/sampleLibrary';

/** Written by the stack as `settings.json` beside the dev functions' bundle. */
export interface DevSettings {
  storage: { directory: string; secret: string; publicUrl: string };
  smtpUrl: string;
  recognizerUrl: string;
  voiceUrl: string;
  notionUrl: string;
  apiUrl: string;
  samples: Sample[];
  modelSettings: SettingValues;
}
