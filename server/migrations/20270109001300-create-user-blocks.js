module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE user_blocks (
        blocker_id uuid NOT NULL REFERENCES profiles,
        blocked_id uuid NOT NULL REFERENCES profiles,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (blocker_id, blocked_id),
        CHECK (blocker_id <> blocked_id)
      );
      CREATE INDEX user_blocks_by_blocker ON user_blocks (blocker_id, created_at, blocked_id);
      CREATE INDEX user_blocks_by_blocked ON user_blocks (blocked_id);
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query("DROP TABLE user_blocks");
  },
};
