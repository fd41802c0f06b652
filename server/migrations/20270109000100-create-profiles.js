module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE EXTENSION IF NOT EXISTS citext;

      -- A deleted account keeps its row, without personal data, so that references stay valid.
      CREATE TABLE profiles (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email citext UNIQUE,
        email_confirmed_at timestamptz,
        password_hash text,
        display_name text,
        phone text,
        show_phone boolean NOT NULL DEFAULT false,
        role text NOT NULL DEFAULT 'member',
        units text NOT NULL DEFAULT 'metric',
        notification_settings jsonb NOT NULL
          DEFAULT '{"viewings": true, "messages": true, "listings": true, "savedSearches": true}',
        unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
        rating_count integer NOT NULL DEFAULT 0,
        rating_sum integer NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL,
        suspended_at timestamptz,
        deleted_at timestamptz
      );

      CREATE TABLE auth_tokens (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES profiles,
        token_hash text NOT NULL UNIQUE,
        created_at timestamptz NOT NULL,
        last_used_at timestamptz NOT NULL
      );
      CREATE INDEX auth_tokens_user ON auth_tokens (user_id);
    `),

  down: (queryInterface) => queryInterface.sequelize.query("DROP TABLE auth_tokens, profiles"),
};
