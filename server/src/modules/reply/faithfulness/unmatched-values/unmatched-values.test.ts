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
import { findUnmatchedValues } from './index.js';

function listValues(request, reply, language = 'en') {
  return findUnmatchedValues(createCandidate(request, buildReply(reply, { language }))).map(
    ({ text }) => text,
  );
}

describe('patterns', () => {
  it.each([
    ['a changed number', 'it is 860', 'It is 680.', ['680']],
    ['an added pm', 'at 3', 'At 3 p.m.', ['3 p.m.']],
    ['swapped am and pm', '9am to 5pm', '9 pm to 5 am', ['9 pm', '5 am']],
    ['currency and percent signs', '20 plus 5', '$20 plus 5%', ['$', '%']],
    ['a repeated value once', 'ok', '4, I said 4.', ['4']],
    ['a single number that looks like a list marker', 'ok', '15. That is the price.', ['15']],
    ['a mention', 'fixed', 'Fixed. cc @support', ['@support']],
    ['a blank', 'tell her the price', 'It costs XX.', ['XX']],
    ['a preamble', 'yes', 'Here is your reply:\n\nYes.', ['Here is your reply:']],
  ])('list %s', (_title, gist, reply, expectedValues) => {
    expect(listValues(buildWriteRequest(gist), reply)).toEqual(expectedValues);
  });

  it.each([
    ['a respaced time', '3pm', 'At 3 PM.'],
    ['the verb "am"', 'here', 'I am here.'],
    ['list markers', 'milk and eggs', '1. Milk\n2. Eggs'],
    ['a colon inside the opening line', 'done', 'Status: done.\nThanks.'],
  ])('ignore %s', (_title, gist, reply) => {
    expect(listValues(buildWriteRequest(gist), reply)).toEqual([]);
  });
});

describe('calendar names and keywords', () => {
  it.each([
    ['en', 'Sorry, two days, I promise.', ['two', 'days', 'sorry', 'promise']],
    ['es', 'Lo siento, el martes.', ['martes', 'lo siento']],
    ['de', 'Leider erst übermorgen.', ['übermorgen', 'leider']],
    ['fr', 'Désolé, je m’en occupe.', ['désolé', "m'en occupe"]],
    ['pt-BR', 'Desculpe, só na sexta.', ['sexta', 'desculpe']],
    ['pl', 'Przepraszam, w środę lub na początku maja.', ['środę', 'maja', 'przepraszam']],
    ['it', 'Arrivo domani o giovedì.', ['domani', 'giovedì']],
    ['ja', '明後日か金曜日に送ります。', ['明後日', '金曜日']],
  ])('are listed in %s', (language, reply, expectedValues) => {
    expect(listValues(buildWriteRequest('ok'), reply, language)).toEqual(expectedValues);
  });

  it('are listed in English when the tag is invalid', () => {
    expect(listValues(buildWriteRequest('ok'), 'On Friday.', 'not a tag')).toEqual(['Friday']);
  });

  it('are listed by their longest phrase only', () => {
    expect(listValues(buildWriteRequest('ok'), 'By the end of the week.')).toEqual(['end of the week']);
  });

  it('are listed when the user abbreviated them', () => {
    expect(listValues(buildWriteRequest('tmrw'), 'Tomorrow.')).toEqual(['tomorrow']);
  });
});

describe('links', () => {
  it('are compared whole', () => {
    expect(listValues(buildWriteRequest('see example.com.au'), 'See example.com.')).toEqual(['example.com']);
  });

  it('include email addresses', () => {
    expect(listValues(buildWriteRequest('mail ana'), 'Mail ana@example.com.')).toEqual(['ana@example.com']);
  });

  it('match whatever punctuation surrounds them', () => {
    expect(listValues(buildWriteRequest('https://example.com/v2'), 'Here (https://example.com/v2).')).toEqual(
      [],
    );
  });
});

describe('sentences', () => {
  it.each([
    ['a draft-mode Write', buildDraftRequest('the file is attatched')],
    ['a Polish', buildPolishRequest('The file is attatched.')],
  ])('are listed when %s adds them', (_title, request) => {
    expect(listValues(request, 'The file is attached. Call me with any questions.')).toEqual([
      'Call me with any questions.',
    ]);
  });

  it('are split at full-width punctuation', () => {
    expect(listValues(buildDraftRequest('文件已发送'), '文件已发送。请查收。', 'zh-Hans')).toEqual([
      '请查收。',
    ]);
  });

  it('are not listed when a run-on is split', () => {
    expect(listValues(buildDraftRequest('it works i merged it'), 'It works. I merged it.')).toEqual([]);
  });

  it('are not listed when they replace words of the draft', () => {
    expect(listValues(buildDraftRequest('got it thx'), 'Got it. Thanks.')).toEqual([]);
  });

  it('are not listed in a reply-mode Write', () => {
    expect(listValues(buildWriteRequest('yes'), 'Yes. That works for me.')).toEqual([]);
  });

  it('are not listed past 300 edits', () => {
    expect(listValues(buildDraftRequest('done'), `Done. ${'word '.repeat(301)}`)).toEqual([]);
  });
});

describe("the user's text", () => {
  it('includes the answer', () => {
    const request = { ...buildWriteRequest('ok'), clarification: { question: 'When?', answer: 'friday' } };

    expect(listValues(request, 'Friday.')).toEqual([]);
  });

  it('excludes the question', () => {
    const request = { ...buildWriteRequest('ok'), clarification: { question: 'Friday?', answer: null } };

    expect(listValues(request, 'Friday.')).toEqual(['Friday']);
  });

  it('excludes the captured message', () => {
    expect(listValues(buildWriteRequest('yes', 'Friday?'), 'Yes, Friday.')).toEqual(['Friday']);
  });

  it('includes the previous reply and the instruction of a revision', () => {
    expect(listValues(buildReviseRequest('On Monday.', 'add 10:30'), 'On Monday at 10:30.')).toEqual([]);
  });

  it('excludes the gist of a revision', () => {
    const request = { ...buildReviseRequest('On Monday.', 'warmer'), gist: 'friday' };

    expect(listValues(request, 'On Friday.')).toEqual(['Friday']);
  });
});

it('lists no value for a question', () => {
  expect(
    findUnmatchedValues(createCandidate(buildWriteRequest('ok'), buildQuestion('Friday at 3?'))),
  ).toEqual([]);
});
