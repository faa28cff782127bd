import { parseArgs } from 'node:util';
import {
  modelEnvironmentSchema,
  omitEmptyVariables,
  parseEnvironmentOrExit,
} from '../src/config/environment.js';
import { createConfiguredModel } from '../src/providers/index.js';
import { loadCases } from './cases.js';
import { reportCodeChecks, reportCorrections, reportEndToEnd, reportReviewer } from './reports.js';
import { loadCorrections } from './score-corrections.js';

const { values: options } = parseArgs({
  options: { corrections: { type: 'string' }, concurrency: { type: 'string', default: '4' } },
});
const variables = omitEmptyVariables(process.env);
const modelVariableNames = Object.keys(modelEnvironmentSchema.shape);
const cases = loadCases();

reportCodeChecks(cases);
if (options.corrections) reportCorrections(loadCorrections(options.corrections));

if (modelVariableNames.some((name) => name in variables)) {
  const model = createConfiguredModel(parseEnvironmentOrExit(modelEnvironmentSchema, variables));
  const concurrency = Number(options.concurrency);
  await reportReviewer(model, cases, concurrency);
  await reportEndToEnd(model, cases, concurrency);
} else {
  console.log(`\nTo score a model too, set ${modelVariableNames.join(', ')} in server/.env.`);
}
