const PATH_BUILDERS = {
  listing: (id) => `listings/${id}`,
  myListings: () => "my-listings",
  viewingRequest: (id) => `viewings/${id}`,
  conversation: (id) => `conversations/${id}`,
  screening: () => "screening",
  savedSearch: (id) => `saved-searches/${id}`,
  report: () => "notifications",
};

/**
 * Builds the URL that opens a screen of the installed app.
 * @param {{type: keyof typeof PATH_BUILDERS, id?: string}} target
 * @returns {string}
 */
function buildDeepLink({ type, id = "" }) {
  return `floorlark://${PATH_BUILDERS[type](id)}`;
}

module.exports = { buildDeepLink };
