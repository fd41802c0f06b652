/** @param {{savedSearch: object, newMatchCount: number}} countedSearch */
function serializeSavedSearch({ savedSearch, newMatchCount }) {
  return {
    id: savedSearch.id,
    name: savedSearch.name,
    filter: savedSearch.filter,
    placeLabel: savedSearch.placeLabel,
    muted: savedSearch.muted,
    newMatchCount,
    createdAt: savedSearch.createdAt.toISOString(),
  };
}

module.exports = { serializeSavedSearch };
