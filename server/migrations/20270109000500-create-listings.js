module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      -- Content columns are nullable because a draft may be incomplete.
      CREATE TABLE listings (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        provider_id uuid NOT NULL REFERENCES profiles,
        external_id text,
        type text,
        title text,
        description text,
        address text,
        district text,
        postal_code text,
        city text,
        lat double precision,
        lng double precision,
        time_zone text,
        price numeric(12, 2),
        price_period text NOT NULL DEFAULT 'month',
        deposit numeric(12, 2),
        minimum_term_months integer,
        size_sqm numeric(8, 2),
        capacity integer,
        furnished boolean NOT NULL DEFAULT false,
        amenities text[] NOT NULL DEFAULT '{}',
        available_from date,
        status text NOT NULL DEFAULT 'draft',
        revision integer NOT NULL DEFAULT 1,
        reject_reason text,
        verified_version jsonb,
        created_at timestamptz NOT NULL,
        updated_at timestamptz NOT NULL,
        submitted_at timestamptz,
        verified_at timestamptz,
        first_verified_at timestamptz
      );
      CREATE INDEX listings_provider ON listings (provider_id, created_at, id);
      CREATE UNIQUE INDEX listings_external_id ON listings (provider_id, external_id)
        WHERE external_id IS NOT NULL;

      CREATE TABLE listing_photos (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
        path text NOT NULL,
        position integer NOT NULL
      );
      CREATE INDEX listing_photos_listing ON listing_photos (listing_id, position);
    `),

  down: (queryInterface) => queryInterface.sequelize.query("DROP TABLE listing_photos, listings"),
};
