import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import express from 'express';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../src/config/paths.js';
import { buildQuestion, buildReview } from './test-support.js';

const CELL_SEPARATOR_PATTERN = / *│ */g;

async function runEvaluation(variables = {}) {
  const { stdout, stderr } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'eval/index.ts'],
    {
      cwd: SERVER_DIRECTORY,
      env: variables,
    },
  );
  return { report: stdout.replace(CELL_SEPARATOR_PATTERN, '|'), progress: stderr };
}

// As a writer this model always asks. As a reviewer it rejects every reply and accepts every question.
function sendCompletion(request, response) {
  const input = JSON.parse(request.body.messages[1].content);
  const violations = input.reply ? [{ kind: 'added_fact', excerpt: input.reply }] : [];
  const output = input.unmatchedValues ? buildReview({}, violations) : buildQuestion('When?');
  response.json({
    choices: [{ finish_reason: 'stop', message: { content: JSON.stringify(output) } }],
    usage: { prompt_tokens: 500, completion_tokens: 20 },
  });
}

describe('without a model', () => {
  it('scores only the code checks', async () => {
    const { report } = await runEvaluation();

    expect(report.split('\n').filter((line) => line.startsWith('# '))).toEqual(['# Code checks']);
  });
});

describe('with a partly configured model', () => {
  it('exits and names a missing variable', async () => {
    await expect(runEvaluation({ MODEL_NAME: 'mock' })).rejects.toThrow('MODEL_BASE_URL');
  });
});

describe('with a model', () => {
  let provider;
  let result;

  beforeAll(async () => {
    provider = express().post('/chat/completions', express.json(), sendCompletion).listen(0, '127.0.0.1');
    await once(provider, 'listening');
    result = await runEvaluation({
      MODEL_BASE_URL: `http://127.0.0.1:${provider.address().port}`,
      MODEL_API_KEY: 'key',
      MODEL_NAME: 'mock',
    });
  }, 60_000);

  afterAll(() => {
    provider.close();
  });

  it('counts the unfaithful outputs that the reviewer rejects', () => {
    expect(result.report).toContain('Unfaithful outputs rejected: 226 of 234');
  });

  it('counts the faithful outputs that the reviewer rejects', () => {
    expect(result.report).toContain('Faithful outputs rejected: 180 of 197');
  });

  it('counts a question that was expected', () => {
    expect(result.report).toContain('|expected question|14|0|14|0|0|0|');
  });

  it('counts a retry and a failure for each request that may not ask', () => {
    expect(result.report).toContain('|expected reply|116|0|82|34|0|34|');
  });

  it('reports the tokens of both calls per request', () => {
    expect(result.report).toContain('|input tokens|1000|1000|1000|');
  });

  it('writes progress to stderr', () => {
    expect(result.progress).toContain('431 of 431 done');
  });
});
