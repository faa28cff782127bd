import { validateTerm } from './vocabulary';

const buildTerms = (count) => Array.from({ length: count }, (_, index) => ({ term: `Term ${index}` }));

describe('validateTerm', () => {
  it('accepts 60 characters', () => {
    expect(validateTerm('a'.repeat(60), [])).toBeNull();
  });

  it('accepts the 200th term', () => {
    expect(validateTerm('Zofia', buildTerms(199))).toBeNull();
  });

  it('rejects the 201st term', () => {
    expect(validateTerm('Zofia', buildTerms(200))).toBe('limitReached');
  });

  it('treats STRASSE as a duplicate of Straße', () => {
    expect(validateTerm('STRASSE', [{ term: 'Straße' }])).toBe('duplicate');
  });

  it('accepts a term that differs by an accent', () => {
    expect(validateTerm('Zaneta', [{ term: 'Żaneta' }])).toBeNull();
  });
});
