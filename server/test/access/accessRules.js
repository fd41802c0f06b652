// Every operation of the contract is listed under exactly one access rule. Its value builds a valid
// request from the fixture: {id (the path parameter), query, json, form, file}.

const { randomUUID } = require("node:crypto");
const { buildListingInput, createImage } = require("../factories/listings");
const { PDF_CONTENT, buildScreeningInput } = require("../factories/screening");
const { buildViewingInput } = require("../factories/viewings");

const PASSWORD = "correct horse";
const CITY = "New York, NY";

const buildEmail = () => `${randomUUID()}@example.com`;
const buildEmptyRequest = () => ({});
const buildDraftRequest = ({ draft }) => ({ id: draft.id });
const buildBatchRequest = ({ draft }) => ({ json: { listingIds: [draft.id] } });
const buildUnsubscribeRequest = ({ seeker }) => ({
  query: { token: seeker.unsubscribeToken, category: "viewings" },
});

// These requests carry a wrong secret. `errorStatus` is what a caller with access then receives.
const buildWrongCodeRequest = (json) => ({ json: { code: "000000", ...json }, errorStatus: 400 });

/** Anyone, guests included. */
const publicOperations = {
  getHealth: buildEmptyRequest,
  getMarket: buildEmptyRequest,
  getTermsPage: buildEmptyRequest,
  getPrivacyPage: buildEmptyRequest,
  getOpenAppPage: () => ({ query: { type: "myListings" } }),
  getDeletionPage: buildEmptyRequest,
  requestDeletionCode: () => ({ form: { email: buildEmail() } }),
  deleteAccountWithCode: () => ({
    form: { email: buildEmail(), code: "000000" },
    errorStatus: 400,
  }),
  getUnsubscribePage: buildUnsubscribeRequest,
  unsubscribeFromCategory: buildUnsubscribeRequest,
  signUp: () => ({ json: { email: buildEmail(), password: PASSWORD, displayName: "Sam" } }),
  signInWithPassword: () => ({
    json: { email: buildEmail(), password: PASSWORD },
    errorStatus: 401,
  }),
  requestCode: () => ({ json: { email: buildEmail() } }),
  signInWithCode: () => buildWrongCodeRequest({ email: buildEmail() }),
  resetPassword: () => buildWrongCodeRequest({ email: buildEmail(), password: PASSWORD }),
  searchPlaces: () => ({ query: { q: "Boston" } }),
  listCities: buildEmptyRequest,
  searchListings: () => ({ query: { city: CITY } }),
  getSearchSummary: () => ({ query: { city: CITY } }),
  getListingMap: () => ({ query: { bounds: "-75,40,-73,41" } }),
  getListing: ({ listing }) => ({ id: listing.id }),
  getSharePage: ({ listing }) => ({ id: listing.id }),
};

/** Any signed-in member, on their own data. A batch reports another provider's id as a failure. */
const memberOperations = {
  signOut: buildEmptyRequest,
  signOutOtherDevices: buildEmptyRequest,
  getAccount: buildEmptyRequest,
  updateAccount: () => ({ json: { displayName: "Sam" } }),
  deleteAccount: buildEmptyRequest,
  correctEmail: () => ({ json: { email: buildEmail() }, errorStatus: 409 }),
  confirmEmail: () => buildWrongCodeRequest(),
  changePassword: () => ({ json: { newPassword: PASSWORD } }),
  listNotifications: buildEmptyRequest,
  getNotificationSummary: buildEmptyRequest,
  markNotificationsRead: () => ({ json: {} }),
  createListing: () => ({ json: buildListingInput() }),
  listOwnListings: buildEmptyRequest,
  countOwnListings: buildEmptyRequest,
  selectOwnListings: buildEmptyRequest,
  submitListingBatch: buildBatchRequest,
  previewListingArchive: buildBatchRequest,
  archiveListingBatch: buildBatchRequest,
  replaceListingBatchPhotos: ({ draft }) => ({
    json: { listingIds: [draft.id], photoIds: [draft.photos[0].id] },
  }),
  importListings: () => ({
    query: { dryRun: true },
    file: { field: "file", name: "units.csv", content: Buffer.from("title,price\nLoft,5200") },
  }),
  exportListings: buildEmptyRequest,
  listFavourites: buildEmptyRequest,
  listFavouriteIds: buildEmptyRequest,
  addFavourite: ({ listing }) => ({ id: listing.id }),
  removeFavourite: ({ savedListing }) => ({ id: savedListing.id }),
  listSavedSearches: buildEmptyRequest,
  createSavedSearch: () => ({ json: { name: "Offices", filter: { city: CITY } } }),
  getScreeningProfile: buildEmptyRequest,
  saveScreeningProfile: () => ({ json: buildScreeningInput() }),
  submitBackgroundCheck: () => ({
    form: { consent: "true" },
    file: { field: "document", name: "license.pdf", content: PDF_CONTENT },
  }),
  createViewingRequest: ({ context, listing }) => ({ json: buildViewingInput(context, listing) }),
  listViewingRequests: () => ({ query: { role: "provider" } }),
  getViewingSummary: buildEmptyRequest,
  findOverlappingSlots: ({ viewing }) => ({ query: { slots: viewing.slots[0].toISOString() } }),
  listConversations: buildEmptyRequest,
  getInboxSummary: buildEmptyRequest,
  listInboxListings: buildEmptyRequest,
  createReport: ({ listing }) => ({
    json: { targetType: "listing", targetId: listing.id, reason: "spam" },
  }),
  listBlockedUsers: buildEmptyRequest,
  blockUser: ({ owner }) => ({ id: owner.id }),
  unblockUser: ({ owner }) => ({ id: owner.id }),
};

/** Only the provider of a listing. Moderators can see any listing, but cannot act for its provider. */
const providerOperations = {
  updateListing: ({ draft }) => ({ id: draft.id, json: { price: 100 } }),
  deleteListing: buildDraftRequest,
  submitListing: buildDraftRequest,
  archiveListing: buildDraftRequest,
  duplicateListing: buildDraftRequest,
  uploadListingPhoto: async ({ draft }) => ({
    id: draft.id,
    file: { field: "photo", name: "office.jpg", content: await createImage().jpeg().toBuffer() },
  }),
};

/** Only the owner of a record, or a party to it. For anyone else the record does not exist. */
const ownerOperations = {
  updateFavourite: ({ savedListing }) => ({ id: savedListing.id, json: { note: "Bright" } }),
  updateSavedSearch: ({ savedSearch }) => ({ id: savedSearch.id, json: { muted: true } }),
  openSavedSearch: ({ savedSearch }) => ({ id: savedSearch.id }),
  deleteSavedSearch: ({ savedSearch }) => ({ id: savedSearch.id }),
  getViewingRequest: ({ viewing }) => ({ id: viewing.id }),
  updateViewingRequest: ({ viewing }) => ({
    id: viewing.id,
    json: { status: "declined", declineReason: "Already rented" },
  }),
  requestBackgroundCheck: ({ viewing }) => ({ id: viewing.id }),
  rateViewing: ({ completedViewing }) => ({ id: completedViewing.id, json: { rating: 5 } }),
  getThread: ({ conversation }) => ({ query: { conversationId: conversation.id } }),
  listMessages: ({ conversation }) => ({ id: conversation.id }),
};

/** The owner of a record, and moderators. */
const ownerOrModeratorOperations = {
  getCheckDocument: ({ check }) => ({ id: check.id }),
};

/** Only accounts with the moderator role. */
const moderatorOperations = {
  listModerationQueue: buildEmptyRequest,
  getModerationCounts: buildEmptyRequest,
  getListingReview: ({ pendingListing }) => ({ id: pendingListing.id }),
  verifyModerationItem: ({ pendingListing: { id, revision } }) => ({ id, json: { revision } }),
  rejectModerationItem: ({ check }) => ({ id: check.id, json: { reason: "Unreadable" } }),
  takeDownListing: ({ listing }) => ({ id: listing.id, json: { reason: "Scam" } }),
  getCheckReview: ({ check }) => ({ id: check.id }),
  getReportReview: ({ report }) => ({ id: report.id }),
  resolveReport: ({ report }) => ({ id: report.id, json: { status: "dismissed" } }),
  getAccountReview: ({ owner }) => ({ id: owner.id }),
  suspendAccount: ({ owner }) => ({ id: owner.id, json: { reason: "Scam" } }),
  restoreAccount: ({ suspendedMember }) => ({ id: suspendedMember.id }),
  listSuspendedAccounts: buildEmptyRequest,
};

const OPERATIONS_BY_RULE = {
  public: publicOperations,
  member: memberOperations,
  provider: providerOperations,
  owner: ownerOperations,
  ownerOrModerator: ownerOrModeratorOperations,
  moderator: moderatorOperations,
};

module.exports = { OPERATIONS_BY_RULE };
