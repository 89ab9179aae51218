import { editTranscriptEndpoint, updateNotesEndpoint } from '@cuebook/core/api/transcript';
import { defineRoute, defineTaskHandler, type ServerModule } from '../../runtime/serverModule';
import { editTranscript, propagateCorrection } from './editTranscript';
import { propagateCorrectionTask, updateNotesTask } from './tasks';
import { requestNotesUpdate, updateNotes } from './updateNotes';

export const transcriptModule: ServerModule = {
  routes: [
    defineRoute(editTranscriptEndpoint, editTranscript),
    defineRoute(updateNotesEndpoint, requestNotesUpdate),
  ],
  taskHandlers: [
    defineTaskHandler(propagateCorrectionTask, propagateCorrection),
    defineTaskHandler(updateNotesTask, updateNotes),
  ],
};
