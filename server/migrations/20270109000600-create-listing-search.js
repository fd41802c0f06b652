const TILE_DEGREES = 0.25;

// An amenity's position is its bit in amenity_mask. A new amenity needs a migration that appends
// it; a test compares this list with the contract.
const FUNCTIONS_SQL = `
  CREATE EXTENSION IF NOT EXISTS unaccent;
  CREATE EXTENSION IF NOT EXISTS btree_gin;

  CREATE FUNCTION to_amenity_mask(amenities text[]) RETURNS integer IMMUTABLE PARALLEL SAFE
  RETURN (
    SELECT coalesce(bit_or(1 << position::integer), 0)
    FROM unnest(ARRAY[
      'wifi', 'pet_friendly', 'meeting_rooms', 'phone_booths', 'kitchen', 'coffee', 'printing',
      'reception', 'mail_handling', 'access_24_7', 'air_conditioning', 'natural_light', 'parking',
      'bike_storage', 'showers', 'wheelchair_accessible', 'outdoor_space', 'cleaning'
    ]) WITH ORDINALITY AS known (amenity, position)
    WHERE amenity = ANY (amenities)
  );

  CREATE FUNCTION to_period_rank(price_period text) RETURNS integer IMMUTABLE PARALLEL SAFE
  RETURN array_position(ARRAY['month', 'day', 'hour'], price_period);

  -- Tiles divide the globe into squares. This gives the west or south edge of a coordinate's tile.
  CREATE FUNCTION to_tile_edge(degrees double precision) RETURNS double precision
  IMMUTABLE PARALLEL SAFE
  RETURN floor(degrees / ${TILE_DEGREES}) * ${TILE_DEGREES};

  CREATE FUNCTION to_plain_words(content text) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(unaccent(content), '[[:punct:]]', ' ', 'g');

  -- Hyphenated words are also stored joined, so that "coworking" finds "co-working".
  CREATE FUNCTION to_keywords(content text) RETURNS tsvector IMMUTABLE PARALLEL SAFE
  RETURN strip(to_tsvector('simple', to_plain_words(content || ' ' || replace(content, '-', ''))));

  -- plainto_tsquery quotes every word, so ":*" after the last quote makes that word a prefix.
  CREATE FUNCTION to_keyword_query(content text) RETURNS tsquery IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(
    plainto_tsquery('simple', to_plain_words(content))::text, '''$', ''':*'
  )::tsquery;
`;

// listing_search holds the verified listings only, in types that are fast to compare.
const SEARCH_TABLE_SQL = `
  CREATE VIEW listing_search_source AS
  SELECT
    id,
    first_verified_at::timestamptz(3),
    lat,
    lng,
    point(lng, lat) AS location,
    price::double precision,
    size_sqm::double precision,
    to_period_rank(price_period) AS period_rank,
    capacity,
    available_from,
    to_amenity_mask(amenities) AS amenity_mask,
    furnished,
    type,
    city COLLATE "C",
    to_keywords(concat_ws(' ', title, description, district, address)) AS keywords
  FROM listings
  WHERE status = 'verified';

  -- Index-only scans need a current visibility map, so autovacuum runs after few changes.
  CREATE TABLE listing_search (LIKE listing_search_source, PRIMARY KEY (id))
  WITH (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

  -- With the default target, the planner takes an absent word for a common one.
  ALTER TABLE listing_search ALTER keywords SET STATISTICS 1000;
`;

// listing_totals is a rollup of listing_search. The total of a city or a tile is the sum of its rows.
const TOTALS_SQL = `
  CREATE TABLE listing_totals (
    id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    city text NOT NULL,
    west double precision NOT NULL,
    south double precision NOT NULL,
    listing_count integer NOT NULL,
    lat_sum double precision NOT NULL,
    lng_sum double precision NOT NULL
  );
  CREATE INDEX listing_totals_city ON listing_totals (city);

  CREATE VIEW tile_totals AS
  SELECT sum(listing_count) AS listing_count, sum(lat_sum) AS lat_sum, sum(lng_sum) AS lng_sum,
    west, south, west + ${TILE_DEGREES} AS east, south + ${TILE_DEGREES} AS north
  FROM listing_totals
  GROUP BY west, south
  HAVING sum(listing_count) > 0;

  -- A transaction that finds the matching rows locked adds another. Waiting instead would deadlock
  -- two transactions that change the same cities in different orders.
  CREATE PROCEDURE add_to_totals(listing listings, sign integer) LANGUAGE plpgsql AS $$
  DECLARE
    tile_west double precision := to_tile_edge(listing.lng);
    tile_south double precision := to_tile_edge(listing.lat);
  BEGIN
    UPDATE listing_totals SET
      listing_count = listing_count + sign,
      lat_sum = lat_sum + sign * listing.lat,
      lng_sum = lng_sum + sign * listing.lng
    WHERE id = (
      SELECT id FROM listing_totals
      WHERE city = listing.city AND west = tile_west AND south = tile_south
      ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED
    );
    IF NOT FOUND THEN
      INSERT INTO listing_totals (city, west, south, listing_count, lat_sum, lng_sum)
      VALUES (listing.city, tile_west, tile_south, sign, sign * listing.lat, sign * listing.lng);
    END IF;
  END $$;
`;

const TRIGGER_SQL = `
  CREATE FUNCTION update_listing_search() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF OLD.status = 'verified' THEN
      DELETE FROM listing_search WHERE id = OLD.id;
      CALL add_to_totals(OLD, -1);
    END IF;
    IF NEW.status = 'verified' THEN
      INSERT INTO listing_search SELECT * FROM listing_search_source WHERE id = NEW.id;
      CALL add_to_totals(NEW, 1);
    END IF;
    RETURN NULL;
  END $$;

  CREATE TRIGGER update_listing_search AFTER INSERT OR UPDATE OR DELETE ON listings
  FOR EACH ROW EXECUTE FUNCTION update_listing_search();
`;

const LEADING_COLUMNS_BY_INDEX = {
  newest: ["first_verified_at", "id"],
  price: ["period_rank", "price", "id"],
  size: ["size_sqm", "id"],
  city_newest: ["city", "first_verified_at", "id"],
  city_price: ["city", "period_rank", "price", "id"],
  city_size: ["city", "size_sqm", "id"],
  coordinates: ["lat", "lng"],
};

const TRAILING_COLUMNS = [
  ...["lat", "lng", "price", "size_sqm", "first_verified_at", "id", "period_rank", "capacity"],
  ...["available_from", "amenity_mask", "furnished"],
];

// Each index covers every filter but the keywords, so a scan that rejects rows reads no table page.
// PostgreSQL tests key columns before it decodes a row, which is faster than testing included ones.
function buildCoveringIndexSql([name, leadingColumns]) {
  const keyColumns = [...new Set([...leadingColumns, ...TRAILING_COLUMNS])];
  return `CREATE INDEX listing_search_${name} ON listing_search (${keyColumns.join(", ")})
    INCLUDE (type, location);`;
}

const INDEXES_SQL = `
  ${Object.entries(LEADING_COLUMNS_BY_INDEX).map(buildCoveringIndexSql).join("\n")}
  CREATE INDEX listing_search_keywords ON listing_search USING gin (city, keywords)
    WITH (fastupdate = off);
  CREATE INDEX listing_search_tile ON listing_search (to_tile_edge(lng), to_tile_edge(lat))
    INCLUDE (lat, lng);

  -- With listing_search_coordinates, these give the bounds of a city or the country without a scan.
  CREATE INDEX listing_search_lng ON listing_search (lng);
  CREATE INDEX listing_search_city_lat ON listing_search (city, lat);
  CREATE INDEX listing_search_city_lng ON listing_search (city, lng);
`;

module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(
      FUNCTIONS_SQL + SEARCH_TABLE_SQL + TOTALS_SQL + TRIGGER_SQL + INDEXES_SQL,
    ),

  down: (queryInterface) =>
    queryInterface.sequelize.query(`
      DROP TRIGGER update_listing_search ON listings;
      DROP VIEW listing_search_source, tile_totals;
      DROP TABLE listing_search, listing_totals;
      DROP ROUTINE update_listing_search, add_to_totals, to_keyword_query, to_keywords,
        to_plain_words, to_tile_edge, to_period_rank, to_amenity_mask;
    `),
};
