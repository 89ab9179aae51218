import { PROCESSING_STEPS, type ProcessingStep, type Source } from '@cuebook/core/source';

export const STEP_LABELS: Record<ProcessingStep, string> = {
  upload: 'Uploading',
  transcript: 'Transcribing',
  summary: 'Summarizing',
  visuals: 'Visuals',
  mindMap: 'Mind map',
};

/** The first unfinished step. Later steps can finish earlier, because they run in parallel. */
export function getCurrentStep(source: Source): ProcessingStep {
  return PROCESSING_STEPS.find((step) => !source.stepsDone.includes(step)) ?? 'mindMap';
}
