module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      -- Keyed by address, because the address of a first sign-in has no account yet.
      CREATE TABLE one_time_codes (
        email citext PRIMARY KEY,
        code_hash text NOT NULL,
        attempt_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
    `),

  down: (queryInterface) => queryInterface.sequelize.query("DROP TABLE one_time_codes"),
};
