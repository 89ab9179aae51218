import { requestDecksEndpoint } from '@cuebook/core/api/study';
import { defineRoute, defineTaskHandler, type ServerModule } from '../../runtime/serverModule';
import { generateDeck } from './generateDeck';
import { requestDecks } from './requestDecks';
import { generateDeckTask } from './tasks';

export const studyModule: ServerModule = {
  routes: [defineRoute(requestDecksEndpoint, requestDecks)],
  taskHandlers: [defineTaskHandler(generateDeckTask, generateDeck)],
};
