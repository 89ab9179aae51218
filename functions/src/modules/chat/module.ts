import { askEndpoint, deleteThreadEndpoint } from '@cuebook/core/api/chat';
import { defineRoute, type ServerModule } from '../../runtime/serverModule';
import { failExpiredAnswers } from './answerWrites';
import { askQuestion } from './askQuestion';
import { deleteThread } from './deleteThread';

export const chatModule: ServerModule = {
  routes: [defineRoute(askEndpoint, askQuestion), defineRoute(deleteThreadEndpoint, deleteThread)],
  scheduledJobs: [
    { name: 'failExpiredAnswers', schedule: 'every 5 minutes', handle: failExpiredAnswers },
  ],
};
