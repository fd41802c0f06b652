import { act, screen } from "@testing-library/react-native";
import { ViewingRequestScreen } from "../../../src/components/viewings/detail/ViewingRequestScreen";
import { ViewingRequestFormScreen } from "../../../src/components/viewings/form/ViewingRequestFormScreen";
import { MINUTE_MS } from "../../../src/utils/dates";
import { buildListing } from "../../../test/factories/listings";
import { buildClosedViewing, buildScreeningProfile } from "../../../test/factories/viewings";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

jest.useFakeTimers();

test("the form opens although the cached listing still names a closed request", async () => {
  const viewing = buildClosedViewing();
  const openViewingRequest = { id: viewing.id, status: "pending" };
  const { api } = await renderScreen(ViewingRequestFormScreen, {
    params: { listingId: viewing.listingId },
    screens: { ViewingRequest: ViewingRequestScreen, ViewingRequestForm: ViewingRequestFormScreen },
    api: {
      "GET /listings/:id": buildListing({ openViewingRequest }),
      "GET /screening": buildScreeningProfile(),
      "GET /viewings/:id": viewing,
    },
  });
  await screen.findByText("Request expired");
  api["GET /listings/:id"] = buildListing();
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  await pressControl("Request another viewing");

  expect(await screen.findByText("Send request")).toBeOnTheScreen();
});
