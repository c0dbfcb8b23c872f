-- Up Migration
-- counter_key is 'total' or the HMAC of a client address.
CREATE TABLE model_usage (
  day date NOT NULL,
  counter_key text NOT NULL,
  reply_count integer NOT NULL,
  PRIMARY KEY (day, counter_key)
);

-- Down Migration
DROP TABLE model_usage;
