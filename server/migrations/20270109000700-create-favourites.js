module.exports = {
  up: (queryInterface) =>
    queryInterface.sequelize.query(`
      CREATE TABLE favourites (
        user_id uuid NOT NULL REFERENCES profiles,
        listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
        note text,
        saved_price numeric(12, 2) NOT NULL,
        saved_price_period text NOT NULL,
        saved_type text NOT NULL,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, listing_id)
      );
      CREATE INDEX favourites_user ON favourites (user_id, created_at, listing_id);
      CREATE INDEX favourites_listing ON favourites (listing_id);
    `),

  down: (queryInterface) => queryInterface.sequelize.query("DROP TABLE favourites"),
};
