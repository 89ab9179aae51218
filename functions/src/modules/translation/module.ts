import { translateSourceEndpoint } from '@cuebook/core/api/translation';
import { defineRoute, defineTaskHandler, type ServerModule } from '../../runtime/serverModule';
import { translateSource } from './startTranslation';
import { translatePagesTask } from './tasks';
import { failOverdueTranslations, translatePages } from './translatePages';

export const translationModule: ServerModule = {
  routes: [defineRoute(translateSourceEndpoint, translateSource)],
  taskHandlers: [defineTaskHandler(translatePagesTask, translatePages)],
  scheduledJobs: [
    {
      name: 'failOverdueTranslations',
      schedule: 'every 10 minutes',
      handle: failOverdueTranslations,
    },
  ],
};
