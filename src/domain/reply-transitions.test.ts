import { addRevision, buildWrittenReply, NOW } from '../../test/support/builders';
import { applyModelOutput, markReplyCopied, undoRevision } from './reply-transitions';

const copiedReply = markReplyCopied(buildWrittenReply('First.'), NOW);

describe('applyModelOutput', () => {
  const reviseCommand = { action: 'revise', instruction: 'add the price' };

  it('sets needsAnswer when a revision of a ready reply asks a question', () => {
    expect(applyModelOutput(buildWrittenReply('First.'), reviseCommand, { question: 'Price?' }).status).toBe(
      'needsAnswer',
    );
  });

  it('keeps the copied status when a revision asks a question', () => {
    expect(applyModelOutput(copiedReply, reviseCommand, { question: 'Price?' }).status).toBe('copied');
  });

  it('clears copiedAt when a copied reply is written again', () => {
    expect(
      applyModelOutput(copiedReply, { action: 'write', gist: 'new' }, { question: 'When?' }).copiedAt,
    ).toBeNull();
  });
});

describe('undoRevision', () => {
  it('restores an edit that preceded the revision', () => {
    const reply = addRevision(buildWrittenReply('First.', { replyText: 'Edited. ' }), 'Second.');

    expect(undoRevision(reply).replyText).toBe('Edited. ');
  });

  it('restores the tone', () => {
    const reply = addRevision(buildWrittenReply('First.'), 'Second.', { tone: 'formal' });

    expect(undoRevision(reply).tone).toBe('friendly');
  });

  it('skips a later revision that changed nothing', () => {
    const reply = addRevision(addRevision(buildWrittenReply('First.'), 'Second.'), 'Second.');

    expect(undoRevision(reply)).toMatchObject({ replyText: 'First.', revisions: [] });
  });

  it('does not overwrite an edit of the result', () => {
    const reply = { ...addRevision(buildWrittenReply('First.'), 'Second.'), replyText: 'Edited.' };

    expect(undoRevision(reply)).toBe(reply);
  });
});

describe('markReplyCopied', () => {
  it('updates copiedAt on every copy', () => {
    expect(markReplyCopied(copiedReply, new Date('2027-02-01')).copiedAt).toBe('2027-02-01T00:00:00.000Z');
  });
});
