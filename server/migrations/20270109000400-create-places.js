module.exports = {
  async up(queryInterface) {
    // COLLATE "C" lets the primary keys serve prefix matches whatever the database's locale.
    await queryInterface.sequelize.query(`
      CREATE TABLE postal_codes (
        search_key text COLLATE "C" PRIMARY KEY,
        postal_code text NOT NULL,
        label text NOT NULL,
        place_name text NOT NULL,
        city text NOT NULL,
        country_code text NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        population integer NOT NULL
      );

      CREATE TABLE places (
        label text PRIMARY KEY,
        kind text NOT NULL,
        postal_code text NOT NULL,
        place_name text NOT NULL,
        city text NOT NULL,
        country_code text NOT NULL,
        state_key text NOT NULL,
        state_name_key text NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        population integer NOT NULL
      );
      CREATE INDEX places_largest_cities ON places (population DESC, label) WHERE kind = 'city';

      CREATE TABLE place_names (
        search_key text COLLATE "C" NOT NULL,
        label text NOT NULL REFERENCES places ON DELETE CASCADE,
        is_alias boolean NOT NULL,
        PRIMARY KEY (search_key, label)
      );
      CREATE INDEX place_names_label ON place_names (label);
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query("DROP TABLE place_names, places, postal_codes");
  },
};
