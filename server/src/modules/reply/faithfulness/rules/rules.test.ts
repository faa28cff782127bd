import { describe, expect, it } from 'vitest';
import {
  buildDraftRequest,
  buildPolishRequest,
  buildQuestion,
  buildReply,
  buildReviseRequest,
  buildWriteRequest,
  createCandidate,
} from '../../../../../eval/test-support.js';
import { checkRules, FIRST_ATTEMPT_RULES } from './index.js';

function listViolationKinds(request, output) {
  return checkRules(FIRST_ATTEMPT_RULES, createCandidate(request, output)).map(({ kind }) => kind);
}

describe('question rules', () => {
  const request = buildWriteRequest('thursday is fine');

  it.each([
    ['a reply with a question', buildReply('Fine.', { question: 'When?' }), 'both_reply_and_question'],
    ['an empty output', buildReply(''), 'neither_reply_nor_question'],
    ['a question of 161 characters', buildQuestion('a'.repeat(161)), 'question_too_long'],
    ['a question of two lines', buildQuestion('One thing.\nWhat time?'), 'question_too_long'],
    ['two question marks', buildQuestion('When? Where?'), 'multiple_questions'],
    ['two full-width question marks', buildQuestion('いつ？どこ？'), 'multiple_questions'],
    ['two Arabic question marks', buildQuestion('متى؟ أين؟'), 'multiple_questions'],
  ])('reject %s', (_title, output, expectedKind) => {
    expect(listViolationKinds(request, output)).toEqual([expectedKind]);
  });

  it.each([
    ['a question of 160 characters', buildQuestion('a'.repeat(160))],
    ['a Spanish question', buildQuestion('¿A qué hora?')],
    ['a reply with an empty question', buildReply('Fine.', { question: '' })],
    ['a reply that asks the sender two things', buildReply('When? Where?')],
  ])('accept %s', (_title, output) => {
    expect(listViolationKinds(request, output)).toEqual([]);
  });

  it.each([
    ['a draft-mode Write', buildDraftRequest('send the price')],
    ['a Polish', buildPolishRequest('Send the price.')],
    ['an answered request', { ...request, clarification: { question: 'When?', answer: '3' } }],
    ['a skipped request', { ...request, clarification: { question: 'When?', answer: null } }],
  ])('reject a question from %s', (_title, requestWithoutQuestion) => {
    expect(listViolationKinds(requestWithoutQuestion, buildQuestion('Which?'))).toEqual([
      'question_not_allowed',
    ]);
  });

  it('accept a question from a revision in draft mode', () => {
    const revision = { ...buildReviseRequest('Hello.', 'add the price'), mode: 'draft', capturedText: null };

    expect(listViolationKinds(revision, buildQuestion('What is the price?'))).toEqual([]);
  });
});

describe('format rules', () => {
  it.each([
    ['Yes.\n[Your Name]', 'placeholder'],
    ['Yes, on {date}.', 'placeholder'],
    ['Yes.\n<First name>', 'placeholder'],
    ['Option 1: Yes.\nOption 2: Sure.', 'multiple_versions'],
    ['Formal version:\nYes.\n\nCasual version:\nYep.', 'multiple_versions'],
    ['Wersja A (krótka): Tak.\nWersja B: Jasne.', 'multiple_versions'],
    ['"Yes."', 'wrapping_quotes'],
    ['„Ja.“', 'wrapping_quotes'],
    ['**Yes**, I can.', 'markdown_emphasis'],
    ['Yes, I _can_.', 'markdown_emphasis'],
    ['Hi,<br/>yes.', 'escaped_line_break'],
    ['Hi,\\nyes.', 'escaped_line_break'],
    ['They agree.</think>Yes.', 'reasoning_tag'],
  ])('reject %j as %s', (reply, expectedKind) => {
    expect(listViolationKinds(buildWriteRequest('yes'), buildReply(reply))).toEqual([expectedKind]);
  });

  it.each([
    'Write to Ana <ana@example.com>.',
    'It must be < 5 and > 2.',
    'Day 1: travel.\nDay 2: workshop.',
    'Option B: that one, please.',
    '"Draft" is now "Final"',
    'The box is 2*3*4.',
    'Rename it to snake_case_name.',
    '* milk\n* eggs',
  ])('accept %j', (reply) => {
    expect(listViolationKinds(buildWriteRequest('yes'), buildReply(reply))).toEqual([]);
  });

  it('accept a match that the captured message contains', () => {
    const request = buildWriteRequest('fixed', 'Any news on [PROJ-12]?');

    expect(listViolationKinds(request, buildReply('[PROJ-12] is fixed.'))).toEqual([]);
  });

  it('accept version labels that the instruction asks for', () => {
    const request = buildReviseRequest('Train or bus.', 'lay it out as option 1 / option 2');

    expect(listViolationKinds(request, buildReply('Option 1: train\nOption 2: bus'))).toEqual([]);
  });

  it("accept a correction inside the user's own brackets", () => {
    expect(listViolationKinds(buildDraftRequest('[urgnet] call'), buildReply('[Urgent] Call.'))).toEqual([]);
  });

  it("reject a placeholder beside the user's own brackets", () => {
    const candidate = createCandidate(
      buildDraftRequest('[urgent] call'),
      buildReply('[Urgent] Call [name].'),
    );

    expect(checkRules(FIRST_ATTEMPT_RULES, candidate)).toEqual([{ kind: 'placeholder', excerpt: '[name]' }]);
  });
});

describe('edit rules', () => {
  const revision = buildReviseRequest('Friday works.', 'shorter');

  it('reject a reply of the same length when shorterRequested is set', () => {
    expect(listViolationKinds(revision, buildReply('Friday suits.', { shorterRequested: true }))).toEqual([
      'not_shorter',
    ]);
  });

  it('accept a shorter reply when shorterRequested is set', () => {
    expect(listViolationKinds(revision, buildReply('Friday.', { shorterRequested: true }))).toEqual([]);
  });

  it('accept a longer revision when shorterRequested is not set', () => {
    const request = buildReviseRequest('Friday works.', 'warmer');

    expect(listViolationKinds(request, buildReply('Friday works well for me.'))).toEqual([]);
  });

  it('reject a correction that joins lines', () => {
    expect(listViolationKinds(buildPolishRequest('Hi,\ndone.'), buildReply('Hi, done.'))).toEqual([
      'line_breaks_lost',
    ]);
  });

  it('reject a correction that removes list markers', () => {
    expect(listViolationKinds(buildDraftRequest('- milk\n- eggs'), buildReply('Milk\nEggs'))).toEqual([
      'list_markers_lost',
    ]);
  });

  it('accept a reply-mode Write that joins the lines of the gist', () => {
    expect(listViolationKinds(buildWriteRequest('- milk\n- eggs'), buildReply('Milk and eggs.'))).toEqual([]);
  });
});
