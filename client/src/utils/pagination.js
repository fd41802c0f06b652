/** `useInfiniteQuery` options for `{items, nextCursor}` pages; `pageParam` is the cursor. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

/** Returns the items of an infinite query's `data`, which is undefined until loaded. */
export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
