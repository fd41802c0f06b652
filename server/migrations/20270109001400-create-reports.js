module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE reports (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        reporter_id uuid NOT NULL REFERENCES profiles,
        target_type text NOT NULL,
        target_id uuid NOT NULL,
        -- The provider of a listing, the sender of a message, or the reported user.
        reported_user_id uuid NOT NULL REFERENCES profiles,
        reason text NOT NULL,
        details text,
        -- A copy that outlives the deletion of the sender's account while the report is open.
        message_body text,
        status text NOT NULL DEFAULT 'open',
        created_at timestamptz NOT NULL,
        resolved_at timestamptz,
        CHECK (status = 'open' OR message_body IS NULL)
      );
      CREATE UNIQUE INDEX reports_one_open_per_reporter ON reports (target_id, reporter_id)
        WHERE status = 'open';
      CREATE INDEX reports_queue ON reports (created_at, id) INCLUDE (reported_user_id)
        WHERE status = 'open';
      CREATE INDEX reports_by_reporter ON reports (reporter_id);
      CREATE INDEX reports_by_reported_user ON reports (reported_user_id, status);
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query("DROP TABLE reports");
  },
};
