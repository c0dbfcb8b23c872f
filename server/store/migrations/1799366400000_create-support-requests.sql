-- Up Migration
CREATE TABLE support_requests (
  id text PRIMARY KEY,
  name text NOT NULL,
  email text NOT NULL,
  topic text NOT NULL,
  message text NOT NULL,
  diagnostics jsonb,
  received_at timestamptz NOT NULL DEFAULT now(),
  mailed_at timestamptz
);
CREATE INDEX ON support_requests (mailed_at);

-- Down Migration
DROP TABLE support_requests;
