module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE TABLE idempotency_keys (
        user_id uuid NOT NULL,
        operation text NOT NULL,
        key text NOT NULL,
        result jsonb,
        expires_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, operation, key)
      );

      -- Unlogged, so that counting waits for no disk flush. A database crash resets the counts.
      CREATE UNLOGGED TABLE rate_limits (
        key_hash text PRIMARY KEY,
        hit_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE queued_mails (
        id bigserial PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES profiles,
        actor_id uuid REFERENCES profiles,
        message jsonb NOT NULL,
        attempt_count integer NOT NULL DEFAULT 0,
        next_attempt_at timestamptz NOT NULL
      );
      CREATE INDEX queued_mails_user ON queued_mails (user_id, id);
    `),

  down: (queryInterface) =>
    queryInterface.sequelize.query("DROP TABLE queued_mails, rate_limits, idempotency_keys"),
};
