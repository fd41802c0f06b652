import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { buildListingCard } from "../../../test/factories/listings";
import { buildPlace } from "../../../test/factories/search";
import { pressControl } from "../../../test/interactions";
import { renderBrowse } from "../../../test/renderBrowse";

jest.useFakeTimers();

const mockOnCardRender = jest.fn();

// The Profiler reports both a render of the card, which is its parent, and one of the heart.
jest.mock("../../../src/components/saved/SaveButton", () => {
  const { Profiler } = require("react");
  const { SaveButton } = jest.requireActual("../../../src/components/saved/SaveButton");

  function ProfiledSaveButton(props) {
    return (
      <Profiler id={props.listingId} onRender={mockOnCardRender}>
        <SaveButton {...props} />
      </Profiler>
    );
  }
  return { SaveButton: ProfiledSaveButton };
});

const getRenderedIds = () => new Set(mockOnCardRender.mock.calls.map(([listingId]) => listingId));

async function renderThreeCards() {
  const items = ["first", "second", "third"].map((id) => buildListingCard({ id, title: id }));
  const { api } = await renderBrowse({
    api: {
      "GET /listings": { items, nextCursor: null },
      "GET /places": { items: [buildPlace()] },
      "GET /favourites/ids": { listingIds: [] },
      "PUT /favourites/:listingId": jest.fn(() => new Promise(() => {})),
    },
  });
  await screen.findByText("third");
  await act(() => jest.advanceTimersByTimeAsync(1000));
  mockOnCardRender.mockClear();
  return api;
}

test("typing in the search box renders no card", async () => {
  await renderThreeCards();

  await pressControl(/^Search,/);
  await fireEventAsync.changeText(await screen.findByRole("searchbox"), "port");
  await screen.findByText("Portland, ME");

  expect(getRenderedIds()).toEqual(new Set());
});

test("saving a listing renders only its card", async () => {
  const api = await renderThreeCards();

  await fireEventAsync.press(screen.getAllByRole("button", { name: "Save" })[1]);
  await waitFor(() => expect(api["PUT /favourites/:listingId"]).toHaveBeenCalled());

  await waitFor(() => expect(getRenderedIds()).toEqual(new Set(["second"])));
});
