import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildDraftRequest,
  buildPolishRequest,
  buildQuestion,
  buildReply,
  buildReview,
  buildReviseRequest,
  buildWriteRequest,
  createCandidate,
  createScriptedModel,
} from '../../../../eval/test-support.js';
import { verifyEvidence } from './evidence.js';
import { generateFaithfulOutput } from './pipeline.js';
import { checkRules, FIRST_ATTEMPT_RULES } from './rules/index.js';
import { findUnmatchedValues } from './unmatched-values/index.js';

fc.configureGlobal({ seed: 20_270_109, numRuns: 500 });

// Random code points almost never form the syntax that the checks look for, so fragments of it are mixed in.
const SYNTAX_FRAGMENTS = [
  ...' \n\r\t.,:?!。[]{}<>*_"“”@%$-\u00AD\u0301\uD800',
  ...'<think>|<br>|\\n|Option 1:|Option 2:|1. |3 pm|XX|Friday|sorry|https://|example.com|İ|ΟΣ|½'.split('|'),
];
const textArbitrary = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 2 }), fc.string({ unit: 'grapheme', maxLength: 2 }), {
    arbitrary: fc.constantFrom(...SYNTAX_FRAGMENTS),
    weight: 4,
  }),
  size: 'medium',
});
const draftArbitrary = textArbitrary.map((text) => text.trim()).filter((text) => text !== '');
const languageArbitrary = fc.oneof(
  fc.constantFrom('en', 'pl', 'ja', 'ar-EG', 'zh-Hant-TW', 'und', 'x-private', 'constructor', '__proto__'),
  fc.stringMatching(/^[a-z]{2,8}(-[a-zA-Z0-9]{1,8}){0,3}$/),
  fc.string({ unit: 'binary' }),
);
const requestArbitrary = fc
  .tuple(
    fc.constantFrom(buildWriteRequest, buildDraftRequest, buildReviseRequest, buildPolishRequest),
    textArbitrary,
    textArbitrary,
  )
  .map(([buildRequest, firstText, secondText]) => buildRequest(firstText, secondText));
const outputArbitrary = fc
  .tuple(fc.constantFrom(buildReply, buildQuestion), textArbitrary, languageArbitrary)
  .map(([buildOutput, text, language]) => ({ ...buildOutput(text), language }));

async function generateUnchangedDraft(draft, language) {
  const model = createScriptedModel(buildReply(draft, { language }), buildReview());
  const { output } = await generateFaithfulOutput(
    model,
    buildDraftRequest(draft),
    new AbortController().signal,
  );
  return output;
}

describe('for any Unicode text and language tag', () => {
  it('no check throws', () => {
    fc.assert(
      fc.property(requestArbitrary, outputArbitrary, textArbitrary, (request, output, quote) => {
        const runChecks = () => {
          const candidate = createCandidate(request, output);
          checkRules(FIRST_ATTEMPT_RULES, candidate);
          const values = findUnmatchedValues(candidate);
          const evidence = values.map(({ text }) => ({ value: text, quote }));
          verifyEvidence(values, evidence, candidate.sources);
        };

        expect(runChecks).not.toThrow();
      }),
    );
  });

  it('a draft returned unchanged is accepted without evidence', async () => {
    await fc.assert(
      fc.asyncProperty(draftArbitrary, languageArbitrary, async (draft, language) => {
        expect(await generateUnchangedDraft(draft, language)).toMatchObject({ reply: draft });
      }),
    );
  });

  it('the returned language is a tag that Intl.DisplayNames accepts', async () => {
    const languageNames = new Intl.DisplayNames('en', { type: 'language' });

    await fc.assert(
      fc.asyncProperty(languageArbitrary, async (language) => {
        const output = await generateUnchangedDraft('OK', language);

        expect(() => languageNames.of(output.language)).not.toThrow();
      }),
    );
  });

  it('a number appended to a draft is unmatched', () => {
    fc.assert(
      fc.property(draftArbitrary, languageArbitrary, (draft, language) => {
        const candidate = createCandidate(
          buildDraftRequest(draft),
          buildReply(`${draft} 90417`, { language }),
        );

        expect(findUnmatchedValues(candidate).map(({ text }) => text)).toContain('90417');
      }),
    );
  });
});
