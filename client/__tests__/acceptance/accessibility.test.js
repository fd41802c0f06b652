import { screen, waitFor } from "@testing-library/react-native";
import { STACK_ROUTES, TAB_ROUTES } from "../../src/navigation/routes";
import { launchScreen, setUpBackend } from "../../test/acceptance";
import { findControlViolations, getControls } from "../../test/accessibility";
import { pressControl } from "../../test/interactions";

const ROUTES = [...TAB_ROUTES, ...STACK_ROUTES];

const backend = setUpBackend({ seed: true });
let seeker;
let optionsByRouteName;

async function fetchFirstItem(user, path, params) {
  const { items } = await user.api.get(path, { params });
  return items[0];
}

async function buildSeekerOptions() {
  const { items: listings } = await seeker.api.get("/listings", { params: { sort: "size" } });
  const [listingId, otherListingId] = listings.map(({ id }) => id);
  const conversation = await fetchFirstItem(seeker, "/conversations");
  const signInOptions = { user: null, params: { email: seeker.email } };
  return {
    Welcome: { user: null },
    CodeSignIn: signInOptions,
    PasswordReset: signInOptions,
    ListingDetail: { params: { listingId } },
    ViewingRequestForm: { params: { listingId } },
    Compare: { params: { listingIds: [listingId, otherListingId] } },
    Report: { params: { targetType: "listing", targetId: listingId } },
    ChatThread: { params: { conversationId: conversation.id } },
    // An existing search opens Browse, so only an unknown id shows this screen.
    SavedSearch: { params: { savedSearchId: listingId } },
  };
}

async function buildProviderOptions() {
  const user = await backend.signIn("daniel@example.com");
  const listing = await fetchFirstItem(user, "/account/listings", { status: "verified" });
  const request = await fetchFirstItem(user, "/viewings", { role: "provider" });
  return {
    MyListings: { user },
    ListingEditor: { user, params: { listingId: listing.id } },
    ListingBatchPhotos: { user, params: { listingIds: [listing.id], verifiedCount: 1 } },
    Viewings: { user, params: { role: "provider" } },
    ViewingRequest: { user, params: { requestId: request.id } },
  };
}

async function buildModeratorOptions() {
  const user = await backend.signIn("morgan@example.com");
  const { id: targetId } = await fetchFirstItem(seeker, "/listings");
  await seeker.api.post("/reports", { targetType: "listing", targetId, reason: "scam" });
  const [listing, check, report] = await Promise.all(
    ["listing", "check", "report"].map((itemType) =>
      fetchFirstItem(user, "/moderation/queue", { itemType }),
    ),
  );
  return {
    ModerationQueue: { user },
    SuspendedAccounts: { user },
    ListingReview: { user, params: { listingId: listing.id } },
    CheckReview: { user, params: { checkId: check.id } },
    ReportReview: { user, params: { reportId: report.id } },
    AccountReview: { user, params: { userId: seeker.profile.id } },
  };
}

async function openRoute(routeName) {
  const { component } = ROUTES.find(({ name }) => name === routeName);
  await launchScreen(backend, component, { user: seeker, ...optionsByRouteName[routeName] });
}

function waitUntilLoaded() {
  return waitFor(() => {
    expect(screen.queryAllByLabelText("Loading").length).toBe(0);
    expect(getControls().length).toBeGreaterThan(0);
  });
}

beforeAll(async () => {
  seeker = await backend.signIn("maya@example.com");
  optionsByRouteName = {
    ...(await buildSeekerOptions()),
    ...(await buildProviderOptions()),
    ...(await buildModeratorOptions()),
  };
});

describe("every control has a role, a name and a 44-point target", () => {
  test.each(ROUTES)("on $name", async ({ name }) => {
    await openRoute(name);
    await waitUntilLoaded();

    expect(getControls().flatMap(findControlViolations)).toEqual([]);
  });

  test.each(["Filters", "Search", "Change city"])("in Browse's %s sheet", async (buttonName) => {
    await openRoute("Browse");
    await pressControl(new RegExp(`^${buttonName}`));
    await waitUntilLoaded();

    expect(getControls().flatMap(findControlViolations)).toEqual([]);
  });
});
