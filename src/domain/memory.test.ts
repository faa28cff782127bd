import { addRevision, buildWrittenReply } from '../../test/support/builders';
import { createMemorySample } from './memory';
import { undoRevision } from './reply-transitions';

describe('createMemorySample', () => {
  it('clamps the length change to 1', () => {
    const reply = buildWrittenReply('Yes.', { replyText: 'Yes, that works for all of us.' });

    expect(createMemorySample(reply).avgLengthChange).toBe(1);
  });

  it('ignores a shorter request that was undone', () => {
    const reply = undoRevision(
      addRevision(buildWrittenReply('Yes, fine.'), 'Yes.', { shorterRequested: true }),
    );

    expect(createMemorySample(reply).shorterRequestRate).toBe(0);
  });

  it('maps a change from formal to casual to -1', () => {
    const reply = buildWrittenReply('Yes.', { firstTone: 'formal', tone: 'casual' });

    expect(createMemorySample(reply).formalityShift).toBe(-1);
  });
});
