module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE viewing_requests (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        listing_id uuid NOT NULL REFERENCES listings,
        seeker_id uuid NOT NULL REFERENCES profiles,
        provider_id uuid NOT NULL REFERENCES profiles,
        status text NOT NULL CHECK (
          status IN ('pending', 'accepted', 'declined', 'cancelled', 'expired', 'completed')
        ),
        slots timestamptz[] NOT NULL,
        chosen_slot timestamptz CHECK (chosen_slot = ANY (slots)),
        team_size integer NOT NULL,
        message text NOT NULL DEFAULT '',
        share_screening boolean NOT NULL DEFAULT false,
        check_requested_at timestamptz,
        decline_reason text,
        cancel_reason text,
        cancelled_by text CHECK (cancelled_by IN ('seeker', 'provider')),
        rating smallint,
        remind_at timestamptz,
        closes_at timestamptz NOT NULL,
        created_at timestamptz NOT NULL,
        CHECK (seeker_id <> provider_id),
        CHECK (status NOT IN ('accepted', 'completed') OR chosen_slot IS NOT NULL)
      );

      CREATE UNIQUE INDEX viewing_requests_one_open ON viewing_requests (listing_id, seeker_id)
        WHERE status IN ('pending', 'accepted');
      CREATE INDEX viewing_requests_by_listing
        ON viewing_requests (listing_id, seeker_id, created_at);

      CREATE INDEX viewing_requests_by_seeker ON viewing_requests (seeker_id, closes_at, id);
      CREATE INDEX viewing_requests_by_provider ON viewing_requests (provider_id, closes_at, id);
      CREATE INDEX viewing_requests_open_by_seeker
        ON viewing_requests (seeker_id, status, closes_at, id)
        WHERE status IN ('pending', 'accepted');
      CREATE INDEX viewing_requests_open_by_provider
        ON viewing_requests (provider_id, status, closes_at, id)
        WHERE status IN ('pending', 'accepted');

      CREATE INDEX viewing_requests_due ON viewing_requests (closes_at)
        WHERE status IN ('pending', 'accepted');
      CREATE INDEX viewing_requests_reminders ON viewing_requests (remind_at)
        WHERE remind_at IS NOT NULL;
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query("DROP TABLE viewing_requests");
  },
};
