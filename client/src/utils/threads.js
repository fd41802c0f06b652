/** Identifies one of an account's threads, whether or not its conversation exists yet. */
export function getThreadKey({ listing, otherParty }) {
  return `${listing.id}:${otherParty.id}`;
}

/** A body is null after its sender's account is deleted. */
export function getMessageText(body) {
  return body ?? "Message deleted";
}
