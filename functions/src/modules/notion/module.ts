import {
  completeNotionAuthorizationEndpoint,
  disconnectNotionEndpoint,
  getNotionConnectionEndpoint,
  getNotionSyncEndpoint,
  listNotionPagesEndpoint,
  oauthValueSchema,
  sendToNotionEndpoint,
  setNotionParentEndpoint,
  startNotionAuthorizationEndpoint,
} from '@cuebook/core/api/notion';
import { z } from 'zod';
import {
  defineRedirectRoute,
  defineRoute,
  defineTaskHandler,
  type ServerModule,
} from '../../runtime/serverModule';
import {
  CALLBACK_PATH,
  completeAuthorization,
  forwardCallback,
  startAuthorization,
} from './authorization';
import { getConnection } from './connectionStore';
import { disconnectNotion } from './disconnectNotion';
import { momentQuerySchema, OPEN_MOMENT_PATH, openMoment } from './momentLinks';
import { listPages, setParentPage } from './parentPages';
import { getSync, sendToNotion } from './sendToNotion';
import { syncPage } from './syncPage';
import { syncNotionPageTask } from './tasks';

const callbackQuerySchema = z.object({
  state: oauthValueSchema,
  code: oauthValueSchema.optional(),
});

export const notionModule: ServerModule = {
  routes: [
    defineRoute(getNotionConnectionEndpoint, getConnection),
    defineRoute(startNotionAuthorizationEndpoint, startAuthorization),
    defineRedirectRoute(CALLBACK_PATH, callbackQuerySchema, forwardCallback),
    defineRoute(completeNotionAuthorizationEndpoint, completeAuthorization),
    defineRoute(disconnectNotionEndpoint, async (context, caller) => {
      await disconnectNotion(context, caller.userId);
      return getConnection(context, caller);
    }),
    defineRoute(listNotionPagesEndpoint, listPages),
    defineRoute(setNotionParentEndpoint, setParentPage),
    defineRoute(sendToNotionEndpoint, sendToNotion),
    defineRoute(getNotionSyncEndpoint, getSync),
    defineRedirectRoute(OPEN_MOMENT_PATH, momentQuerySchema, openMoment),
  ],
  taskHandlers: [defineTaskHandler(syncNotionPageTask, syncPage)],
};
