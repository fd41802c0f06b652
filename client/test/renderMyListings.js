import { BatchPhotosScreen } from "../src/components/myListings/BatchPhotosScreen";
import { MyListingsScreen } from "../src/components/myListings/MyListingsScreen";
import { buildStatusCounts } from "./factories/ownListings";
import { renderScreen } from "./renderScreen";

const acceptBatch = ({ body }) => ({ succeededIds: body.listingIds, failures: [] });

/** Renders My listings for a provider who has `listings`. */
export function renderMyListings(listings, { api, ...renderOptions } = {}) {
  return renderScreen(MyListingsScreen, {
    screens: { ListingBatchPhotos: BatchPhotosScreen },
    api: {
      "GET /account/listings": jest.fn(() => ({ items: listings, nextCursor: null })),
      "GET /account/listings/counts": buildStatusCounts(listings),
      "GET /account/listings/selection": { items: listings },
      "POST /account/listings/archive-preview": { pendingRequestCount: 0, acceptedViewingCount: 0 },
      "POST /account/listings/archive": jest.fn(acceptBatch),
      "POST /account/listings/submit": jest.fn(acceptBatch),
      "POST /account/listings/photos": jest.fn(acceptBatch),
      ...api,
    },
    ...renderOptions,
  });
}
