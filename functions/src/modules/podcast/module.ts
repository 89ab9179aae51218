import { generatePodcastEndpoint } from '@cuebook/core/api/podcast';
import { defineRoute, defineTaskHandler, type ServerModule } from '../../runtime/serverModule';
import { failOverduePodcasts, generatePodcast } from './generatePodcast';
import { requestPodcast } from './requestPodcast';
import { generatePodcastTask } from './tasks';

export const podcastModule: ServerModule = {
  routes: [defineRoute(generatePodcastEndpoint, requestPodcast)],
  taskHandlers: [defineTaskHandler(generatePodcastTask, generatePodcast)],
  scheduledJobs: [
    { name: 'failOverduePodcasts', schedule: 'every 10 minutes', handle: failOverduePodcasts },
  ],
};
