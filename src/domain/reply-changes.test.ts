import { addRevision, buildWrittenReply } from '../../test/support/builders';
import { findModelSource, markChangedWords } from './reply-changes';

const listChangedTexts = (source, result) =>
  markChangedWords(source, result)
    .filter(({ isChanged }) => isChanged)
    .map(({ text }) => text);

describe('markChangedWords', () => {
  it('returns segments that concatenate to the result', () => {
    const result = 'Hi Tom,\n\n- the  invoice\n- the plan.';

    const segments = markChangedWords('hi tom\n\n- teh invoice\n- the plan', result);

    expect(segments.map(({ text }) => text).join('')).toBe(result);
  });

  it('marks nothing for a deleted word', () => {
    expect(listChangedTexts('send the the file', 'send the file')).toEqual([]);
  });

  it('marks single characters in Japanese', () => {
    expect(listChangedTexts('金曜日送ります', '金曜日に送ります')).toEqual(['に']);
  });

  it('marks nothing when the edit count is over the limit', () => {
    expect(listChangedTexts('one '.repeat(2000), 'two '.repeat(2000))).toEqual([]);
  });
});

describe('findModelSource', () => {
  it('does not treat a free-text revision as a correction', () => {
    expect(findModelSource(addRevision(buildWrittenReply('First.'), 'Second.'))).toEqual({
      text: 'First.',
      isCorrection: false,
    });
  });

  it('returns null for a draft that the user edited', () => {
    expect(findModelSource(buildWrittenReply('First.', { mode: 'draft', replyText: 'Edited.' }))).toBeNull();
  });
});
