import { waitFor } from "@testing-library/react-native";
import { connectChatSocket } from "../../../e2e/support/chatSocket";
import { createVerifiedListing } from "../../../e2e/support/listings";
import { startServerReplica } from "../../../e2e/support/serverReplica";
import { setUpBackend } from "../../test/acceptance";
import { startChatClient } from "../../test/chatClient";
import { createUnreliableSocketFactory } from "../../test/unreliableNetwork";

const SEED = process.env.FAULT_SEED ?? "1";
const CONVERSATION_COUNT = 5;
const BODIES = Array.from({ length: 100 }, (_, index) => `Message ${index}`);
const ACK_COUNT_BEFORE_KILL = 300;
const TIMEOUT_MS = 300_000;

const backend = setUpBackend();
const replicas = [];
const clients = [];

afterEach(async () => {
  clients.forEach((client) => client.stop());
  await Promise.all(replicas.map((replica) => replica.kill()));
});

/** Creates a conversation with one message, and returns its two parties. */
async function createParties(moderator) {
  const [seeker, provider] = await Promise.all([backend.signUp(), backend.signUp()]);
  const listing = await createVerifiedListing({ provider, moderator });
  const socket = await connectChatSocket(backend, seeker);
  const { conversationId } = await socket.sendMessage({ listingId: listing.id }, "Hello");
  return [seeker, provider].map((user) => ({ user, conversationId }));
}

/** Starts a client for each party, and returns the live set of the faults that have occurred. */
function startClientsWithFaults(parties) {
  const faultNames = new Set();
  let ackCount = 0;

  async function onAcknowledged() {
    ackCount += 1;
    if (ackCount !== ACK_COUNT_BEFORE_KILL) return;
    await replicas.shift().kill();
    replicas.push(await startServerReplica(backend));
    faultNames.add("killedProcess");
  }

  for (const [index, party] of parties.entries()) {
    const createWebSocket = createUnreliableSocketFactory({
      seed: `${SEED}:${index}`,
      getServerUrls: () => replicas.map((replica) => replica.url),
      onFault: (faultName) => faultNames.add(faultName),
    });
    clients.push(startChatClient({ ...party, createWebSocket, onAcknowledged }));
  }
  return faultNames;
}

async function waitForReceivedBodies(client, userId) {
  await waitFor(
    () => {
      expect(client.getUnsentMessages()).toHaveLength(0);
      expect(client.getLastSequence()).toBeGreaterThan(2 * BODIES.length);
      expect(client.hasSequenceGap()).toBe(false);
    },
    { timeout: TIMEOUT_MS, interval: 500 },
  );
  const messages = (await client.loadWholeHistory()).slice(1);
  return messages.filter(({ senderId }) => senderId !== userId).map(({ body }) => body);
}

test(
  `1,000 messages on two processes arrive once and in order despite faults (seed ${SEED})`,
  async () => {
    const moderator = await backend.signUpModerator();
    const pairs = Array.from({ length: CONVERSATION_COUNT }, () => createParties(moderator));
    const parties = (await Promise.all(pairs)).flat();
    replicas.push(await startServerReplica(backend), await startServerReplica(backend));
    const faultNames = startClientsWithFaults(parties);

    clients.forEach((client) => BODIES.forEach(client.sendMessage));

    for (const [index, { user }] of parties.entries()) {
      expect(await waitForReceivedBodies(clients[index], user.profile.id)).toEqual(BODIES);
    }
    const expectedFaultNames = ["dropAfterSend", "dropBeforeSend", "killedProcess", "lostAck"];
    await waitFor(() => expect([...faultNames].sort()).toEqual(expectedFaultNames), {
      timeout: TIMEOUT_MS,
    });
  },
  TIMEOUT_MS,
);
