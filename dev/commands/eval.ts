import {
  createExtractiveGenerators,
  createLanguageModel,
  createLanguageModelGenerators,
} from '@cuebook/functions/modelDependencies';
import { parseArgs } from 'node:util';
import type { Evaluation } from '../eval/evaluation';
import { evaluateNotes } from '../eval/notes';
import { evaluateRetrieval } from '../eval/retrieval';
import { evaluateSlides } from '../eval/slides';
import { evaluateSpeech } from '../eval/speech';
import { readModelSettings } from '../stack/environment';
import { selectGroups, writeJsonFile } from './metricGroups';
import { resolveArgumentPath } from './resolveArgumentPath';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { output: { type: 'string' }, only: { type: 'string' } },
});
const [dataDirectory] = positionals;
if (!dataDirectory || !values.output) {
  console.error('Usage: npm run eval -- <dataDirectory> --output <file> [--only <group,…>]');
  process.exit(2);
}

const modelSettings = readModelSettings();
const generators = modelSettings.LANGUAGE_MODEL_URL
  ? createLanguageModelGenerators(createLanguageModel(modelSettings))
  : createExtractiveGenerators();
const groups: Record<string, (directory: string) => Promise<Evaluation>> = {
  notes: (directory) => evaluateNotes(directory, generators.noteGenerator),
  retrieval: (directory) => evaluateRetrieval(directory, generators.answerGenerator),
  slides: evaluateSlides,
  speech: evaluateSpeech,
};

const outputPath = resolveArgumentPath(values.output);
const metrics: Record<string, number> = {};
const predictions: Record<string, unknown> = {};
for (const [name, evaluateGroup] of selectGroups(groups, values.only)) {
  console.error(`Evaluating ${name}…`);
  const evaluation = await evaluateGroup(resolveArgumentPath(dataDirectory));
  Object.assign(metrics, evaluation.metrics);
  predictions[name] = evaluation.predictions;
  await writeJsonFile(outputPath, metrics);
  await writeJsonFile(outputPath.replace(/(\.json)?$/, '.predictions.json'), predictions);
}
console.table(metrics);
