import { fillField, getButton, launchApp, openTab, pressButton, queryText } from '../support/app-driver';
import { addTerm } from '../support/flows';

const EMPTY_VOCABULARY_TEXT = 'Add names and terms you dictate often.';

describe('Vocabulary', () => {
  beforeEach(async () => {
    await launchApp();
    await openTab('Vocabulary');
    await addTerm(' Żaneta ');
  });

  it('lists an added term without its surrounding spaces', () => {
    expect(getButton('Edit Żaneta')).toBeVisible();
  });

  it.each([
    ['a duplicate in another case', 'żaneta', 'That term is already in your vocabulary.'],
    ['a duplicate with a decomposed accent', 'Z\u0307aneta', 'That term is already in your vocabulary.'],
    ['61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
    ['a blank term', '  ', 'Enter a name or term.'],
  ])('rejects %s', async (_, term, expectedMessage) => {
    await addTerm(term);

    expect(queryText(expectedMessage)).toBeVisible();
  });

  it('lets a term change its own case', async () => {
    await pressButton('Edit Żaneta');
    await fillField('Name or term', 'ŻANETA');

    await pressButton('Save');

    expect(queryText('ŻANETA')).toBeVisible();
    expect(queryText('1 of 200 terms')).toBeVisible();
  });

  it('deletes a term through the swipe action', async () => {
    await pressButton('Delete Żaneta');

    expect(queryText(EMPTY_VOCABULARY_TEXT)).toBeVisible();
  });

  it('deletes a term through the edit sheet', async () => {
    await pressButton('Edit Żaneta');

    await pressButton('Delete term');

    expect(queryText(EMPTY_VOCABULARY_TEXT)).toBeVisible();
  });
});
