-- Timestamps are ISO 8601 in UTC, so they sort and compare as text.
CREATE TABLE accounts (
  user_id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  password_hash TEXT NOT NULL,
  recovery_code_hash TEXT NOT NULL,
  credit_remaining INTEGER NOT NULL CHECK (credit_remaining >= 0),
  free_credit_granted INTEGER NOT NULL CHECK (free_credit_granted IN (0, 1)),
  entitlement_period TEXT CHECK (entitlement_period IN ('week', 'month', 'year')),
  entitlement_expires_at TEXT,
  created_at TEXT NOT NULL
) STRICT;

-- Has no reference to accounts: a grant outlives the account that received it.
CREATE TABLE free_credit_grants (
  email_hash TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;
