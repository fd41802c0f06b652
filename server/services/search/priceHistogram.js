const { schemas } = require("../../config/contract");
const { getPricePeriod } = require("../../domain/searchFilter");
const { queryRows } = require("../sqlBindings");
const { buildFilterSql } = require("./filterSql");

const BUCKET_COUNT = schemas.PriceHistogram.properties.buckets.maxItems;
const SAMPLE_SIZE = 500;
const ROUND_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 7.5, 10];

// The 95th percentile sets the scale, so that one very high price does not flatten the chart.
async function findHighPrice(context, filter) {
  const [{ highPrice }] = await queryRows(
    context,
    (bind) => `
      SELECT percentile_disc(0.95) WITHIN GROUP (ORDER BY price) AS "highPrice"
      FROM (
        SELECT price FROM listing_search WHERE ${buildFilterSql(filter, bind)}
        ORDER BY first_verified_at DESC, id DESC LIMIT ${SAMPLE_SIZE}
      ) AS sample`,
  );
  return highPrice;
}

function calculateBucketWidth(highPrice) {
  const minimumWidth = Math.max(highPrice / (BUCKET_COUNT - 1), 1);
  const magnitude = 10 ** Math.floor(Math.log10(minimumWidth));
  return magnitude * ROUND_FACTORS.find((factor) => magnitude * factor >= minimumWidth);
}

async function countByBucket(context, filter, bucketWidth) {
  const rows = await queryRows(
    context,
    (bind) => `
      SELECT least(floor(price / ${bind(bucketWidth)}), ${BUCKET_COUNT - 1}) AS index,
        count(*)::integer AS "listingCount"
      FROM listing_search WHERE ${buildFilterSql(filter, bind)}
      GROUP BY index`,
  );
  return new Map(rows.map((row) => [row.index, row.listingCount]));
}

/**
 * Counts the matches of the filter's price period by price, ignoring its own price bounds.
 * @param {import("../../context").Context} context
 * @param {import("../../domain/searchFilter").SearchFilter} filter
 * @returns {Promise<{pricePeriod: string, buckets: object[]}>}
 */
async function getPriceHistogram(context, filter) {
  const pricePeriod = getPricePeriod(filter);
  const periodFilter = { ...filter, priceMin: 0, priceMax: undefined };
  const highPrice = await findHighPrice(context, periodFilter);
  if (highPrice === null) return { pricePeriod, buckets: [] };

  const bucketWidth = calculateBucketWidth(highPrice);
  const countsByIndex = await countByBucket(context, periodFilter, bucketWidth);
  const buckets = Array.from({ length: BUCKET_COUNT }, (_, index) => ({
    priceMin: index * bucketWidth,
    priceMax: index < BUCKET_COUNT - 1 ? (index + 1) * bucketWidth : null,
    listingCount: countsByIndex.get(index) ?? 0,
  }));
  return { pricePeriod, buckets };
}

module.exports = { getPriceHistogram };
