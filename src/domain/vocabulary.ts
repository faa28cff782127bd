export const MAX_TERM_LENGTH = 60;
export const MAX_TERM_COUNT = 200;

export interface VocabularyTerm {
  id: string;
  term: string;
  createdAt: string;
}

export type TermError = 'empty' | 'tooLong' | 'duplicate' | 'limitReached';

/** `otherTerms` excludes the term being edited, so that a term can change its own case. */
export function validateTerm(term: string, otherTerms: VocabularyTerm[]): TermError | null {
  if (term === '') return 'empty';
  if (term.length > MAX_TERM_LENGTH) return 'tooLong';
  if (otherTerms.some((other) => foldCase(other.term) === foldCase(term))) return 'duplicate';
  if (otherTerms.length >= MAX_TERM_COUNT) return 'limitReached';
  return null;
}

// SQLite's NOCASE folds only ASCII. Upper-casing first also maps "ß" and "SS" to the same key.
function foldCase(term: string): string {
  return term.toUpperCase().toLowerCase();
}
