import type { Revision, Tone } from '@/domain/reply';

import type { SqlConnection } from './database';

interface RevisionRow {
  id: string;
  instruction: string;
  resultText: string;
  shorterRequested: number;
  previousText: string;
  previousLanguage: string;
  previousLanguageName: string;
  previousTone: Tone;
  createdAt: string;
}

export async function listRevisions(connection: SqlConnection, replyId: string): Promise<Revision[]> {
  const rows = await connection.getAllAsync<RevisionRow>(
    'SELECT * FROM revisions WHERE replyId = ? ORDER BY revisionIndex',
    [replyId],
  );
  return rows.map((row) => ({
    id: row.id,
    instruction: row.instruction,
    resultText: row.resultText,
    shorterRequested: row.shorterRequested === 1,
    previousVersion: {
      replyText: row.previousText,
      language: row.previousLanguage,
      languageName: row.previousLanguageName,
      tone: row.previousTone,
    },
    createdAt: row.createdAt,
  }));
}

export async function replaceRevisions(
  connection: SqlConnection,
  replyId: string,
  revisions: Revision[],
): Promise<void> {
  await connection.runAsync('DELETE FROM revisions WHERE replyId = ?', [replyId]);
  for (const [revisionIndex, revision] of revisions.entries()) {
    const { replyText, language, languageName, tone } = revision.previousVersion;
    await connection.runAsync(
      `INSERT INTO revisions (
         id, replyId, revisionIndex, instruction, resultText, shorterRequested, createdAt,
         previousText, previousLanguage, previousLanguageName, previousTone
       ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        revision.id,
        replyId,
        revisionIndex,
        revision.instruction,
        revision.resultText,
        revision.shorterRequested,
        revision.createdAt,
        replyText,
        language,
        languageName,
        tone,
      ],
    );
  }
}
