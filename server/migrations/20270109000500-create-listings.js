module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE EXTENSION IF NOT EXISTS unaccent;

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
      CREATE INDEX listings_provider_status ON listings (provider_id, status, created_at, id);
      CREATE UNIQUE INDEX listings_external_id ON listings (provider_id, external_id)
        WHERE external_id IS NOT NULL;

      -- A photo without a position is detached: uploaded ahead of an edit, or removed by one. It is
      -- deleted after expires_at, unless the listing's verified_version still shows it. Copies of a
      -- photo share one path.
      CREATE TABLE listing_photos (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
        path text NOT NULL,
        fingerprint bigint,
        position integer,
        expires_at timestamptz,
        CHECK ((position IS NULL) = (expires_at IS NOT NULL))
      );
      CREATE INDEX listing_photos_listing ON listing_photos (listing_id, position);
      CREATE INDEX listing_photos_path ON listing_photos (path);
      CREATE INDEX listing_photos_expiry ON listing_photos (expires_at)
        WHERE expires_at IS NOT NULL;
    `),

  down: (queryInterface) => queryInterface.sequelize.query("DROP TABLE listing_photos, listings"),
};
