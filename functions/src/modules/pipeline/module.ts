import { defineTaskHandler, type ServerModule } from '../../runtime/serverModule';
import { runStep } from './runStep';
import { processChunkTask, processSourceTask } from './tasks';

export const pipelineModule: ServerModule = {
  taskHandlers: [
    defineTaskHandler(processSourceTask, runStep),
    defineTaskHandler(processChunkTask, runStep),
  ],
};
