import { searchEndpoint } from '@cuebook/core/api/search';
import { defineRoute, type ServerModule } from '../../runtime/serverModule';
import { bookmarkTrigger, sourceTrigger } from './indexTriggers';
import { searchLibrary } from './searchLibrary';

export const searchModule: ServerModule = {
  routes: [defineRoute(searchEndpoint, searchLibrary)],
  documentTriggers: [sourceTrigger, bookmarkTrigger],
};
