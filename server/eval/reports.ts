import pMap from 'p-map';
import type { LanguageModel } from '../src/providers/language-model.js';
import { isFaithful, type EvaluationCase } from './cases.js';
import { scoreCodeChecks, summarizeCodeChecks } from './score-code-checks.js';
import { scoreCorrection, type Correction } from './score-corrections.js';
import { scoreEndToEnd, summarizeCosts, summarizeOutcomes } from './score-end-to-end.js';
import { scoreReviewer } from './score-reviewer.js';
import {
  summarizeByKind,
  summarizeByLanguage,
  summarizeVerdicts,
  type Verdict,
  type VerdictSummary,
} from './verdicts.js';

const PROGRESS_INTERVAL = 20;

export function reportCodeChecks(cases: EvaluationCase[]): void {
  const verdicts = scoreCodeChecks(cases);
  const { detectable, faithful, meanUnmatchedValueCount } = summarizeCodeChecks(verdicts);

  printHeading('Code checks');
  printVerdictTables(verdicts);
  printRatio('Unfaithful outputs found, of the kinds that code can detect', detectable);
  printRatio('Faithful outputs rejected', faithful);
  console.log(`Unmatched values per faithful output: ${meanUnmatchedValueCount}`);
}

export function reportCorrections(corrections: Correction[]): void {
  printHeading('Corrections');
  printRatio(
    'Rejected, or with a sentence listed as unmatched',
    summarizeVerdicts(corrections.map(scoreCorrection)),
  );
}

export async function reportReviewer(
  model: LanguageModel,
  cases: EvaluationCase[],
  concurrency: number,
): Promise<void> {
  printHeading('Model as reviewer');
  const tasks = cases.flatMap((evaluationCase) =>
    evaluationCase.outputs.map((output) => () => scoreReviewer(model, evaluationCase, output)),
  );
  const verdicts = (await runWithProgress(tasks, concurrency)).filter((verdict) => verdict !== null);

  printVerdictTables(verdicts);
  printRatio(
    'Unfaithful outputs rejected',
    summarizeVerdicts(verdicts.filter((verdict) => !isFaithful(verdict))),
  );
  printRatio('Faithful outputs rejected', summarizeVerdicts(verdicts.filter(isFaithful)));
  console.log(`Not counted (provider error, malformed review or timeout): ${tasks.length - verdicts.length}`);
}

export async function reportEndToEnd(
  model: LanguageModel,
  cases: EvaluationCase[],
  concurrency: number,
): Promise<void> {
  printHeading('End to end');
  const tasks = cases.map((evaluationCase) => () => scoreEndToEnd(model, evaluationCase));
  const results = await runWithProgress(tasks, concurrency);

  console.table(summarizeOutcomes(results));
  console.table(summarizeCosts(results));
}

function runWithProgress<Result>(tasks: (() => Promise<Result>)[], concurrency: number): Promise<Result[]> {
  let completedCount = 0;

  async function runTask(task: () => Promise<Result>): Promise<Result> {
    const result = await task();
    completedCount += 1;
    if (completedCount % PROGRESS_INTERVAL === 0 || completedCount === tasks.length) {
      console.error(`${completedCount} of ${tasks.length} done`);
    }
    return result;
  }

  return pMap(tasks, runTask, { concurrency });
}

function printHeading(title: string): void {
  console.log(`\n# ${title}`);
}

function printVerdictTables(verdicts: Verdict[]): void {
  console.table(summarizeByKind(verdicts));
  console.table(summarizeByLanguage(verdicts));
}

function printRatio(label: string, { flagged, outputs, percent }: VerdictSummary): void {
  console.log(`${label}: ${flagged} of ${outputs} (${percent}%)`);
}
