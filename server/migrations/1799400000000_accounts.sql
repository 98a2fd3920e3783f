CREATE TABLE accounts (
  uid uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null while the account is anonymous.
  email_hash bytea UNIQUE
);

CREATE TABLE tokens (
  token_hash bytea PRIMARY KEY,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON tokens (uid);

CREATE TABLE login_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  guesses integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- An account has several codes only after a merge.
CREATE TABLE referrals (
  code text PRIMARY KEY CHECK (length(code) = 8),
  owner_uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  installation_hash bytea,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON referrals (owner_uid);

-- A row outlives both accounts, tied to neither, so that deleting an account does not let an installation redeem again.
CREATE TABLE redemptions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  code text REFERENCES referrals ON DELETE SET NULL,
  uid uuid REFERENCES accounts ON DELETE SET NULL,
  installation_hash bytea UNIQUE
);
CREATE INDEX ON redemptions (code);
CREATE INDEX ON redemptions (uid);

CREATE TABLE grants (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  days integer NOT NULL CHECK (days > 0),
  reason text NOT NULL CHECK (reason IN ('inviter', 'invitee')),
  granted_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON grants (uid, expires_at);

-- The shape that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
