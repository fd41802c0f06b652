import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";
import { useSnackbar } from "../context/SnackbarContext";
import {
  addFavourite,
  fetchFavouriteIds,
  fetchFavourites,
  removeFavourite,
  updateFavouriteNote,
} from "../services/api/favouritesApi";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";
import { CURSOR_PAGINATION, flattenPages } from "../utils/pagination";

const FAVOURITES_KEY = ["favourites"];
const IDS_KEY = [...FAVOURITES_KEY, "ids"];
const LIST_KEY = [...FAVOURITES_KEY, "list"];

export function useFavourites() {
  const { isSignedIn } = useAuth();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) => fetchFavourites(pageParam),
    enabled: isSignedIn,
    meta: { persist: true },
  });
}

/** Re-renders its caller only when this one listing is saved or removed. */
export function useIsFavourite(listingId) {
  const { isSignedIn } = useAuth();
  const { data } = useQuery({
    queryKey: IDS_KEY,
    queryFn: fetchFavouriteIds,
    select: (listingIds) => listingIds.includes(listingId),
    enabled: isSignedIn,
    meta: { persist: true },
  });
  return data ?? false;
}

/** Returns `setFavourite({listingId, isFavourite})`, which is optimistic and rolls back. */
export function useSetFavourite() {
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  const { mutate } = useMutation({
    mutationKey: FAVOURITES_KEY,
    // Rapid taps reach the server in the order in which they were made.
    scope: { id: "favourites" },
    mutationFn: writeFavourite,
    async onMutate({ listingId, isFavourite }) {
      await queryClient.cancelQueries({ queryKey: FAVOURITES_KEY });
      const previousList = queryClient.getQueryData(LIST_KEY);
      setCachedId(queryClient, listingId, isFavourite);
      if (!isFavourite) {
        updateCachedList(queryClient, (items) =>
          items.filter(({ listing }) => listing.id !== listingId),
        );
      }
      return { previousList };
    },
    onError(error, { listingId, isFavourite }, { previousList }) {
      setCachedId(queryClient, listingId, !isFavourite);
      queryClient.setQueryData(LIST_KEY, previousList);
      showSnackbar(getErrorMessage(error));
    },
    onSettled() {
      // A refetch before the last queued mutation would briefly revert its optimistic result.
      if (queryClient.isMutating({ mutationKey: FAVOURITES_KEY }) === 1) {
        queryClient.invalidateQueries({ queryKey: FAVOURITES_KEY });
      }
    },
  });
  return mutate;
}

/**
 * Returns `mayHaveNote(listingId)`, which reads the cache without subscribing to it. It is also true
 * for a favourite on a page that is not loaded.
 */
export function useNoteCheck() {
  const queryClient = useQueryClient();

  return function mayHaveNote(listingId) {
    const list = queryClient.getQueryData(LIST_KEY);
    const favourite = flattenPages(list).find(({ listing }) => listing.id === listingId);
    const isListComplete = list?.pages.at(-1).nextCursor === null;
    return favourite ? favourite.note !== null : !isListComplete;
  };
}

export function useUpdateFavouriteNote() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateFavouriteNote,
    onSuccess(favourite, { listingId }) {
      updateCachedList(queryClient, (items) =>
        items.map((item) => (item.listing.id === listingId ? favourite : item)),
      );
    },
  });
}

function writeFavourite({ listingId, isFavourite }) {
  return isFavourite ? addFavourite(listingId) : removeFavourite(listingId);
}

function setCachedId(queryClient, listingId, isFavourite) {
  queryClient.setQueryData(IDS_KEY, (listingIds = []) => {
    const otherIds = listingIds.filter((id) => id !== listingId);
    return isFavourite ? [listingId, ...otherIds] : otherIds;
  });
}

function updateCachedList(queryClient, updateItems) {
  const updatePage = (page) => ({ ...page, items: updateItems(page.items) });
  queryClient.setQueryData(
    LIST_KEY,
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}
