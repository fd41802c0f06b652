const TARGETS = {
  listing: { icon: "briefcase", routeName: "ListingDetail", idParameter: "listingId" },
  myListings: { icon: "briefcase", routeName: "MyListings" },
  viewingRequest: { icon: "calendar", routeName: "ViewingRequest", idParameter: "requestId" },
  conversation: { icon: "message-circle", routeName: "ChatThread", idParameter: "conversationId" },
  screening: { icon: "shield", routeName: "ScreeningProfile" },
  savedSearch: { icon: "search", routeName: "SavedSearch", idParameter: "savedSearchId" },
  report: { icon: "flag", routeName: "Notifications" },
};

// A newer server can send a target type that this version of the app does not know.
const FALLBACK_TARGET = { icon: "bell", routeName: "Notifications" };

export function getTargetIcon({ type }) {
  return (TARGETS[type] ?? FALLBACK_TARGET).icon;
}

/** Returns the `{name, params}` of the route that a notification's target opens. */
export function getTargetRoute({ type, id }) {
  const { routeName, idParameter } = TARGETS[type] ?? FALLBACK_TARGET;
  return { name: routeName, params: idParameter && { [idParameter]: id } };
}
