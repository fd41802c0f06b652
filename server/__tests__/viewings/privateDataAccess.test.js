const { publishEvent } = require("../../services/events");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { buildScreeningInput, PDF_CONTENT } = require("../../test/factories/screening");
const { buildViewingInput, createViewingParties } = require("../../test/factories/viewings");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { acceptViewing, postViewing, requestCheck } = createViewingClient(server);

const PATTERNS = {
  screening: /Fieldnote|Founder|client meetings/,
  checkStatus: /"failed"|not passed/,
  checkNote: /license has expired/,
  document: /Business license 4471/,
  providerPhone: /2125550142/,
  seekerPhone: /3125550177/,
};
const CHECK_DATA = ["checkStatus", "checkNote", "document"];

// What each reader obtains over each channel. An absent channel yields nothing.
const ACCESS_TABLE = [
  { reader: "guest" },
  { reader: "stranger", http: ["providerPhone"] },
  { reader: "stranger", showPhone: false },
  {
    reader: "seeker",
    http: ["screening", ...CHECK_DATA, "providerPhone", "seekerPhone"],
    socket: ["checkStatus"],
    mail: ["checkStatus"],
  },
  {
    reader: "seeker",
    showPhone: false,
    http: ["screening", ...CHECK_DATA, "seekerPhone"],
    socket: ["checkStatus"],
    mail: ["checkStatus"],
  },
  { reader: "provider", http: ["screening", "checkStatus", "providerPhone"] },
  { reader: "provider", shareScreening: false, http: ["providerPhone"] },
  { reader: "moderator", http: ["checkStatus", "document", "providerPhone"] },
  { reader: "moderator", showPhone: false, http: ["checkStatus", "document"] },
].map((row) => ({ shareScreening: true, showPhone: true, http: [], socket: [], mail: [], ...row }));

async function createPeople({ showPhone }) {
  const { seeker, provider, listing } = await createViewingParties(server.context);
  await seeker.update({ phone: "+13125550177", showPhone });
  await provider.update({ phone: "+12125550142", showPhone });
  const stranger = await createMember(server.context);
  const moderator = await createModerator(server.context);
  return { seeker, provider, stranger, moderator, listing };
}

/** Goes from the screening profile through a failed check to an accepted viewing. */
async function runViewingFlow({ seeker, provider, moderator, listing }, { shareScreening }) {
  const input = buildViewingInput(server.context, listing, { shareScreening });
  const { body: viewing } = await postViewing(seeker, input).expect(201);
  await server.requestAs(seeker).put("/screening").send(buildScreeningInput()).expect(200);
  await requestCheck(provider, viewing).expect(200);
  const { body: check } = await server
    .requestAs(seeker)
    .post("/checks")
    .field("consent", "true")
    .attach("document", PDF_CONTENT, "license.pdf");
  await server
    .requestAs(moderator)
    .post(`/moderation/${check.id}/reject`)
    .send({ reason: "The license has expired." })
    .expect(200);
  await acceptViewing(provider, viewing).expect(200);
  return { viewing, check, listing };
}

async function readHttpResponses(member, { viewing, check, listing }) {
  const client = member ? server.requestAs(member) : server.requestAsGuest();
  const paths = [
    "/account",
    "/screening",
    "/notifications",
    "/viewings?role=seeker",
    "/viewings?role=provider",
    `/viewings/${viewing.id}`,
    `/conversations/thread?viewingRequestId=${viewing.id}`,
    `/conversations/thread?listingId=${listing.id}`,
    `/listings/${listing.id}`,
    `/checks/${check.id}/document`,
    `/moderation/checks/${check.id}`,
  ];
  const responses = await Promise.all(paths.map((path) => client.get(path)));
  return responses.map((response) => response.text ?? response.body.toString());
}

async function readSocketEvents(member, socket) {
  if (!member) return [];
  // Events arrive in order, so this last one shows that all others have arrived.
  const sentinel = { type: "request.updated", userIds: [member.id], payload: { id: "sentinel" } };
  await publishEvent(server.context, sentinel);
  await socket.waitForEvent(sentinel.type, ({ id }) => id === "sentinel");
  return socket.events.map((event) => JSON.stringify(event));
}

async function readMails(member) {
  const mails = (await server.deliverMail()).filter(({ to }) => to === member?.email);
  return mails.flatMap(({ subject, text, html, attachments }) => [
    subject,
    text,
    html,
    ...attachments.map(({ content }) => content.toString()),
  ]);
}

function findPrivateData(texts) {
  return Object.keys(PATTERNS).filter((name) => texts.some((text) => PATTERNS[name].test(text)));
}

test.each(ACCESS_TABLE)(
  "a $reader reads only what the table allows (consent $shareScreening, showPhone $showPhone)",
  async ({ reader, shareScreening, showPhone, ...expectedData }) => {
    const people = await createPeople({ showPhone });
    const member = people[reader];
    const socket = member && (await connectSocket(server, member));

    const records = await runViewingFlow(people, { shareScreening });

    expect({
      http: findPrivateData(await readHttpResponses(member, records)),
      socket: findPrivateData(await readSocketEvents(member, socket)),
      mail: findPrivateData(await readMails(member)),
    }).toEqual(expectedData);
  },
);
