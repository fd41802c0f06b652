const splitIntoTokens = (text) => text.split(/([\s.,])/).filter(Boolean);

function countEqualTokens(tokensA, tokensB) {
  const index = tokensA.findIndex((token, tokenIndex) => token !== tokensB[tokenIndex]);
  return index === -1 ? tokensA.length : index;
}

/**
 * Splits two texts into the words that they share at each end, and the differing words between.
 *
 * @returns {{prefix: string, removed: string, added: string, suffix: string}}
 */
export function compareTexts(previousText, text) {
  const removedTokens = splitIntoTokens(previousText);
  const addedTokens = splitIntoTokens(text);

  const prefixLength = countEqualTokens(removedTokens, addedTokens);
  const prefixTokens = addedTokens.splice(0, prefixLength);
  removedTokens.splice(0, prefixLength);

  const suffixLength = countEqualTokens([...removedTokens].reverse(), [...addedTokens].reverse());
  const suffixTokens = addedTokens.splice(addedTokens.length - suffixLength);
  removedTokens.splice(removedTokens.length - suffixLength);

  return {
    prefix: prefixTokens.join(""),
    removed: removedTokens.join(""),
    added: addedTokens.join(""),
    suffix: suffixTokens.join(""),
  };
}
