const { contradictsDateOrder } = require("./dateCells");

/**
 * Derives how a file writes numbers and dates from the deployment's market.
 * @param {{locale: string, currency: string, postalCodeLength: number}} market
 * @param {import("./table").Cell[]} dateCells
 */
function deriveConventions({ locale, currency, postalCodeLength }, dateCells) {
  const moneyFormat = new Intl.NumberFormat(locale, { style: "currency", currency });
  const findMoneyPart = (type) =>
    moneyFormat.formatToParts(1_000_000).find((part) => part.type === type).value;
  const dateParts = new Intl.DateTimeFormat(locale).formatToParts(0).map((part) => part.type);
  const isMonthFirst = dateParts.indexOf("month") < dateParts.indexOf("day");
  return {
    locale,
    currency,
    postalCodeLength,
    currencySymbol: findMoneyPart("currency"),
    groupSeparator: findMoneyPart("group"),
    isMonthFirst,
    isDateOrderUncertain: dateCells.some((cell) => contradictsDateOrder(cell, isMonthFirst)),
  };
}

module.exports = { deriveConventions };
