import { accountFeature } from "./features/account";
import { authFeature } from "./features/auth";
import { browseFeature } from "./features/browse";
import { chatFeature } from "./features/chat";
import { listingDetailFeature } from "./features/listingDetail";
import { listingEditorFeature } from "./features/listingEditor";
import { listingImportFeature } from "./features/listingImport";
import { moderationFeature } from "./features/moderation";
import { myListingsFeature } from "./features/myListings";
import { notificationsFeature } from "./features/notifications";
import { safetyFeature } from "./features/safety";
import { savedFeature } from "./features/saved";
import { screeningFeature } from "./features/screening";
import { viewingsFeature } from "./features/viewings";

/**
 * @typedef {object} Feature
 * @property {StackRoute[]} screens
 * @property {TabRoute} [tab]
 * @property {React.ComponentType} [Overlay] Always mounted, above every screen.
 *
 * @typedef {object} StackRoute
 * @property {string} name
 * @property {React.ComponentType} component
 * @property {string} [path] Deep link path, such as "listings/:listingId".
 * @property {boolean} [isModal] Slides up from the bottom.
 * @property {object} [options] Native stack options.
 * @property {(route: {params: object}) => string} [getId] Distinguishes instances of the screen.
 *
 * @typedef {object} TabRoute
 * @property {string} name Route name and label.
 * @property {React.ComponentType} component
 * @property {string} icon
 * @property {string} [path]
 * @property {() => number} [useBadgeCount]
 */

// The tabs appear in this order.
const FEATURES = [
  browseFeature,
  savedFeature,
  viewingsFeature,
  chatFeature,
  accountFeature,
  authFeature,
  listingDetailFeature,
  listingEditorFeature,
  listingImportFeature,
  moderationFeature,
  myListingsFeature,
  notificationsFeature,
  safetyFeature,
  screeningFeature,
];

export const TAB_ROUTES = FEATURES.flatMap((feature) => feature.tab ?? []);
export const STACK_ROUTES = FEATURES.flatMap((feature) => feature.screens);
export const OVERLAYS = FEATURES.flatMap((feature) => feature.Overlay ?? []);
