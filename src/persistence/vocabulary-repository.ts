import { type TermError, validateTerm, type VocabularyTerm } from '@/domain/vocabulary';

import type { SqlConnection } from './database';

/** Oldest first: a transcription provider with a short prompt window reads only the last terms. */
export function listTerms(connection: SqlConnection): Promise<VocabularyTerm[]> {
  return connection.getAllAsync<VocabularyTerm>(
    'SELECT * FROM vocabularyTerms ORDER BY createdAt, rowid',
    [],
  );
}

/** Inserts the term, or renames the one with its `id`. Returns the validation error, or null when saved. */
export async function saveTerm(
  connection: SqlConnection,
  { id, term, createdAt }: VocabularyTerm,
): Promise<TermError | null> {
  const otherTerms = (await listTerms(connection)).filter((other) => other.id !== id);
  const error = validateTerm(term, otherTerms);
  if (error !== null) return error;

  await connection.runAsync(
    `INSERT INTO vocabularyTerms (id, term, createdAt) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET term = excluded.term`,
    [id, term, createdAt],
  );
  return null;
}

export async function deleteTerm(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM vocabularyTerms WHERE id = ?', [id]);
}
