module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE TABLE saved_searches (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES profiles,
        name text NOT NULL,
        filter jsonb NOT NULL,
        place_label text,
        muted boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL,
        opened_at timestamptz NOT NULL
      );
      CREATE INDEX saved_searches_user ON saved_searches (user_id);

      -- A queue, because a timestamp cursor misses verifications that commit out of order.
      CREATE TABLE alert_queue (listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE);

      CREATE FUNCTION enqueue_listing_alert() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF OLD.first_verified_at IS NULL THEN
          INSERT INTO alert_queue VALUES (NEW.id) ON CONFLICT DO NOTHING;
        END IF;
        RETURN NULL;
      END $$;

      CREATE TRIGGER enqueue_listing_alert AFTER INSERT OR UPDATE OF first_verified_at ON listings
      FOR EACH ROW WHEN (NEW.first_verified_at IS NOT NULL)
      EXECUTE FUNCTION enqueue_listing_alert();

      -- A match stays here until it has been in a digest mail.
      CREATE TABLE alert_matches (
        saved_search_id uuid NOT NULL REFERENCES saved_searches ON DELETE CASCADE,
        listing_id uuid NOT NULL,
        is_notified boolean NOT NULL DEFAULT false,
        PRIMARY KEY (saved_search_id, listing_id)
      );

      CREATE TABLE alert_digests (
        user_id uuid PRIMARY KEY REFERENCES profiles,
        last_sent_at timestamptz NOT NULL
      );
    `),

  down: (queryInterface) =>
    queryInterface.sequelize.query(`
      DROP FUNCTION enqueue_listing_alert CASCADE;
      DROP TABLE alert_digests, alert_matches, alert_queue, saved_searches;
    `),
};
