/** `PRAGMA user_version` counts the applied entries. Append new entries; never change a released one. */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE replies (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL CHECK (mode IN ('reply', 'draft')),
    status TEXT NOT NULL CHECK (status IN ('draft', 'needsAnswer', 'ready', 'copied')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    copiedAt TEXT,
    isMemorySampled INTEGER NOT NULL,
    captureSource TEXT CHECK (captureSource IN ('share', 'paste', 'screenshot')),
    capturedText TEXT,
    gist TEXT NOT NULL,
    writtenGist TEXT NOT NULL,
    replyText TEXT NOT NULL,
    language TEXT NOT NULL,
    languageName TEXT NOT NULL,
    tone TEXT NOT NULL,
    firstReplyText TEXT NOT NULL,
    firstTone TEXT NOT NULL,
    pendingQuestion TEXT,
    pendingInstruction TEXT,
    answerInput TEXT NOT NULL,
    instructionInput TEXT NOT NULL
  );
  CREATE INDEX repliesByCreatedAt ON replies (createdAt);
  CREATE INDEX repliesByCopiedAt ON replies (copiedAt) WHERE status = 'copied';

  CREATE TABLE revisions (
    id TEXT PRIMARY KEY,
    replyId TEXT NOT NULL REFERENCES replies (id) ON DELETE CASCADE,
    revisionIndex INTEGER NOT NULL,
    instruction TEXT NOT NULL,
    resultText TEXT NOT NULL,
    shorterRequested INTEGER NOT NULL,
    previousText TEXT NOT NULL,
    previousLanguage TEXT NOT NULL,
    previousLanguageName TEXT NOT NULL,
    previousTone TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    UNIQUE (replyId, revisionIndex)
  );

  CREATE TABLE vocabularyTerms (
    id TEXT PRIMARY KEY,
    term TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    retentionDays INTEGER NOT NULL DEFAULT 30 CHECK (retentionDays IN (0, 1, 7, 14, 30)),
    memoryEnabled INTEGER NOT NULL DEFAULT 0,
    dictationConsentAt TEXT
  );
  INSERT INTO settings (id) VALUES (1);

  CREATE TABLE memory (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    avgLengthChange REAL NOT NULL DEFAULT 0,
    shorterRequestRate REAL NOT NULL DEFAULT 0,
    formalityShift REAL NOT NULL DEFAULT 0,
    sampleCount INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO memory (id) VALUES (1);

  CREATE TABLE account (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    accountJson TEXT,
    isDeletionUnconfirmed INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO account (id) VALUES (1);
  `,
];
