module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE screening_profiles (
        user_id uuid PRIMARY KEY REFERENCES profiles,
        company_name text,
        job_title text,
        team_size integer,
        intended_use text,
        move_in_date date,
        monthly_budget numeric(12, 2),
        references_count integer,
        updated_at timestamptz NOT NULL
      );

      CREATE TABLE background_checks (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES profiles,
        status text NOT NULL CHECK (status IN ('submitted', 'passed', 'failed')),
        consent_at timestamptz NOT NULL,
        document_path text UNIQUE,
        document_type text NOT NULL,
        reviewed_by uuid REFERENCES profiles,
        reviewed_at timestamptz,
        note text,
        CHECK ((status = 'submitted') = (reviewed_at IS NULL))
      );

      -- Only a failed check can be followed by another.
      CREATE UNIQUE INDEX background_checks_one_active ON background_checks (user_id)
        WHERE status <> 'failed';
      CREATE INDEX background_checks_by_user ON background_checks (user_id, consent_at);
      CREATE INDEX background_checks_queue ON background_checks (consent_at, id)
        WHERE status = 'submitted';
      CREATE INDEX background_checks_retention ON background_checks (reviewed_at)
        WHERE document_path IS NOT NULL;
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query("DROP TABLE background_checks, screening_profiles");
  },
};
