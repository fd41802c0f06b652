module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE TABLE notifications (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES profiles,
        actor_id uuid REFERENCES profiles,
        category text NOT NULL,
        title text NOT NULL,
        body text NOT NULL,
        target_type text NOT NULL,
        target_id uuid,
        created_at timestamptz NOT NULL,
        read_at timestamptz
      );
      CREATE INDEX notifications_user ON notifications (user_id, created_at, id);
      CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;
      CREATE INDEX notifications_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
    `),

  down: (queryInterface) => queryInterface.sequelize.query("DROP TABLE notifications"),
};
