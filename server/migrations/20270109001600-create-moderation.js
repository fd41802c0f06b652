module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE INDEX listings_queue ON listings (submitted_at, id) INCLUDE (provider_id)
        WHERE status = 'pending';
      CREATE INDEX listings_comparables ON listings (city, price_period, type, first_verified_at)
        INCLUDE (provider_id, price, size_sqm) WHERE status = 'verified';
      CREATE INDEX profiles_suspended ON profiles (suspended_at, id)
        WHERE suspended_at IS NOT NULL;

      -- One index for each 21-bit band of a fingerprint. See domain/fingerprint.js.
      CREATE INDEX listing_photos_low_band ON listing_photos ((fingerprint & 2097151));
      CREATE INDEX listing_photos_middle_band ON listing_photos (((fingerprint >> 21) & 2097151));
      CREATE INDEX listing_photos_high_band ON listing_photos ((fingerprint >> 42));

      -- A suspension archives the account's listings. Restoring the account undoes that.
      CREATE TABLE suspended_listings (
        listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
        previous_status text NOT NULL
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DROP TABLE suspended_listings;
      DROP INDEX listings_queue, listings_comparables, profiles_suspended,
        listing_photos_low_band, listing_photos_middle_band, listing_photos_high_band;
    `);
  },
};
