const { Router } = require("express");
const { createAccountRouter } = require("./accountRouter");
const { createAccountModerationRouter } = require("./accountModerationRouter");
const { createAuthRouter } = require("./authRouter");
const { createConversationsRouter } = require("./conversationsRouter");
const { createDeletionPagesRouter } = require("./deletionPagesRouter");
const { createFavouritesRouter } = require("./favouritesRouter");
const { createLegalPagesRouter } = require("./legalPagesRouter");
const { createListingsRouter } = require("./listingsRouter");
const { createModerationRouter } = require("./moderationRouter");
const { createNotificationsRouter } = require("./notificationsRouter");
const { createOwnListingsRouter } = require("./ownListingsRouter");
const { createPlacesRouter } = require("./placesRouter");
const { createSafetyRouter } = require("./safetyRouter");
const { createSavedSearchesRouter } = require("./savedSearchesRouter");
const { createScreeningRouter } = require("./screeningRouter");
const { createSearchRouter } = require("./searchRouter");
const { createSpreadsheetRouter } = require("./spreadsheetRouter");
const { createSystemRouter } = require("./systemRouter");
const { createUnsubscribePagesRouter } = require("./unsubscribePagesRouter");
const { createViewingsRouter } = require("./viewingsRouter");

// The search router comes before the listings router, so that /listings/map is not read as an id.
const ROUTER_FACTORIES = [
  createSearchRouter,
  createPlacesRouter,
  createSpreadsheetRouter,
  createListingsRouter,
  createOwnListingsRouter,
  createFavouritesRouter,
  createSavedSearchesRouter,
  createAuthRouter,
  createAccountRouter,
  createScreeningRouter,
  createViewingsRouter,
  createConversationsRouter,
  createNotificationsRouter,
  createSafetyRouter,
  createAccountModerationRouter,
  createModerationRouter,
  createLegalPagesRouter,
  createDeletionPagesRouter,
  createUnsubscribePagesRouter,
  createSystemRouter,
];

function createRootRouter(context) {
  return Router().use(ROUTER_FACTORIES.map((createRouter) => createRouter(context)));
}

module.exports = { createRootRouter };
