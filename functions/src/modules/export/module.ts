import { renderExportEndpoint } from '@cuebook/core/api/export';
import { defineRoute, type ServerModule } from '../../runtime/serverModule';
import { renderExport } from './renderExport';

export const exportModule: ServerModule = {
  routes: [defineRoute(renderExportEndpoint, renderExport)],
};
