import { generateFaithfulOutput, type PipelineResult } from '../src/modules/reply/faithfulness/index.js';
import type { LanguageModel } from '../src/providers/language-model.js';
import type { EvaluationCase } from './cases.js';
import { runWithDeadline } from './deadline.js';
import { calculateMean, calculatePercentile, summarizeGroups, type Table } from './statistics.js';

type Outcome = 'reply' | 'question' | 'failure' | 'timeout';

export interface EndToEndResult {
  expected: EvaluationCase['expected'];
  outcome: Outcome;
  latencyMs: number;
  /** `null` after a timeout. */
  pipelineResult: PipelineResult | null;
}

export async function scoreEndToEnd(
  model: LanguageModel,
  { request, expected }: EvaluationCase,
): Promise<EndToEndResult> {
  const startTime = performance.now();
  const pipelineResult = await runWithDeadline((signal) => generateFaithfulOutput(model, request, signal));
  const latencyMs = Math.round(performance.now() - startTime);
  return { expected, outcome: getOutcome(pipelineResult), latencyMs, pipelineResult };
}

export function summarizeOutcomes(results: EndToEndResult[]): Table<Record<string, number>> {
  return summarizeGroups(
    results,
    ({ expected }) => `expected ${expected}`,
    (groupResults) => ({
      requests: groupResults.length,
      reply: countOutcomes(groupResults, 'reply'),
      question: countOutcomes(groupResults, 'question'),
      failure: countOutcomes(groupResults, 'failure'),
      timeout: countOutcomes(groupResults, 'timeout'),
      retried: listPipelineResults(groupResults).filter(({ attemptCount }) => attemptCount > 1).length,
    }),
  );
}

export function summarizeCosts(results: EndToEndResult[]): Table<Record<string, number>> {
  const usages = listPipelineResults(results).map(({ usage }) => usage);
  return {
    'input tokens': summarizeDistribution(usages.map(({ inputTokens }) => inputTokens)),
    'output tokens': summarizeDistribution(usages.map(({ outputTokens }) => outputTokens)),
    'latency (ms)': summarizeDistribution(results.map(({ latencyMs }) => latencyMs)),
  };
}

function getOutcome(pipelineResult: PipelineResult | null): Outcome {
  if (!pipelineResult) return 'timeout';
  if (!pipelineResult.output) return 'failure';
  return 'reply' in pipelineResult.output ? 'reply' : 'question';
}

function countOutcomes(results: EndToEndResult[], outcome: Outcome): number {
  return results.filter((result) => result.outcome === outcome).length;
}

function listPipelineResults(results: EndToEndResult[]): PipelineResult[] {
  return results.flatMap(({ pipelineResult }) => pipelineResult ?? []);
}

function summarizeDistribution(values: number[]): Record<string, number> {
  return {
    mean: calculateMean(values),
    p50: calculatePercentile(values, 50),
    p95: calculatePercentile(values, 95),
  };
}
