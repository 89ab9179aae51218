import {
  addLinkEndpoint,
  completeUploadEndpoint,
  deleteSourceEndpoint,
  getMediaUrlsEndpoint,
  listMissingPartsEndpoint,
  previewLinkEndpoint,
  reportRefusedUploadEndpoint,
  retrySourceEndpoint,
  startUploadEndpoint,
} from '@cuebook/core/api/sources';
import { defineRoute, type ServerModule } from '../../runtime/serverModule';
import { deleteSource, repeatSourcePurges } from './deleteSource';
import { addLink, previewLink } from './links';
import { getMediaUrls } from './mediaUrls';
import { retrySource } from './retrySource';
import { startUpload } from './startUpload';
import { sweepRuns } from './sweepRuns';
import { completeUpload, listMissingParts, reportRefusedUpload } from './uploads';

export const sourcesModule: ServerModule = {
  routes: [
    defineRoute(previewLinkEndpoint, previewLink),
    defineRoute(addLinkEndpoint, addLink),
    defineRoute(startUploadEndpoint, startUpload),
    defineRoute(listMissingPartsEndpoint, listMissingParts),
    defineRoute(completeUploadEndpoint, completeUpload),
    defineRoute(reportRefusedUploadEndpoint, reportRefusedUpload),
    defineRoute(getMediaUrlsEndpoint, getMediaUrls),
    defineRoute(retrySourceEndpoint, retrySource),
    defineRoute(deleteSourceEndpoint, deleteSource),
  ],
  scheduledJobs: [
    { name: 'sweepRuns', schedule: 'every 10 minutes', handle: sweepRuns },
    { name: 'repeatSourcePurges', schedule: 'every 10 minutes', handle: repeatSourcePurges },
  ],
};
