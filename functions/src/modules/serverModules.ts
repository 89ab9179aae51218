import type { ServerModule } from '../runtime/serverModule';
import { accountModule } from './account/module';
import { billingModule } from './billing/module';
import { capabilitiesModule } from './capabilities/module';
import { chatModule } from './chat/module';
import { exportModule } from './export/module';
import { notificationsModule } from './notifications/module';
import { notionModule } from './notion/module';
import { pipelineModule } from './pipeline/module';
import { podcastModule } from './podcast/module';
import { searchModule } from './search/module';
import { signInModule } from './signIn/module';
import { sourcesModule } from './sources/module';
import { studyModule } from './study/module';
import { transcriptModule } from './transcript/module';
import { translationModule } from './translation/module';

export const SERVER_MODULES: ServerModule[] = [
  accountModule,
  billingModule,
  capabilitiesModule,
  chatModule,
  exportModule,
  notificationsModule,
  notionModule,
  pipelineModule,
  podcastModule,
  searchModule,
  signInModule,
  sourcesModule,
  studyModule,
  transcriptModule,
  translationModule,
];
