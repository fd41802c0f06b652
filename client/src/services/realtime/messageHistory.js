// A history is the infinite query data of one conversation, newest message first. The server's pages
// hold consecutive sequences, so a gap can arise only in the first page, where events are inserted.

export const EMPTY_HISTORY = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function getStartSequence({ items, nextCursor }) {
  return nextCursor === null ? 1 : items.at(-1).sequence;
}

/** Inserts `message` by its sequence, unless it is present or belongs to an older page. */
export function insertMessage(history, message) {
  const [firstPage, ...olderPages] = history.pages;
  const isPresent = firstPage.items.some(({ sequence }) => sequence === message.sequence);
  if (isPresent || message.sequence < getStartSequence(firstPage)) return history;

  const items = [message, ...firstPage.items].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return { ...history, pages: [{ ...firstPage, items }, ...olderPages] };
}

export function hasSequenceGap({ pages: [firstPage] }) {
  const { items } = firstPage;
  return items.length > 0 && items[0].sequence - getStartSequence(firstPage) + 1 > items.length;
}

/** Takes the payload of `message.read`. */
export function applyReadReceipt(history, { readerId, sequence, readAt }) {
  const markRead = (message) =>
    message.readAt === null && message.senderId !== readerId && message.sequence <= sequence
      ? { ...message, readAt }
      : message;

  return {
    ...history,
    pages: history.pages.map((page) => ({ ...page, items: page.items.map(markRead) })),
  };
}
