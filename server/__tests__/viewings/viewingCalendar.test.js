const {
  createViewing,
  createViewingParties,
  createViewingWithParties,
} = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { acceptViewing, cancelViewing } = createViewingClient(server);

/** Maps each property name to its value. Parameters are dropped. */
function parseCalendar(content) {
  const lines = content
    .replace(/\r?\n[ \t]/g, "")
    .trim()
    .split(/\r?\n/);
  return Object.fromEntries(lines.map((line) => line.match(/^([\w-]+)[^:]*:(.*)$/).slice(1)));
}

async function listMailedCalendars(recipient) {
  const mails = await server.deliverMail();
  return mails
    .filter(({ to }) => to === recipient.email)
    .map(({ attachments }) => parseCalendar(attachments[0].content.toString()));
}

describe.each(["seeker", "provider"])("the %s's mail", (role) => {
  test("carries an invitation after an accept", async () => {
    const { viewing, ...parties } = await createViewingWithParties(server.context);

    await acceptViewing(parties.provider, viewing);

    expect(await listMailedCalendars(parties[role])).toMatchObject([
      {
        METHOD: "REQUEST",
        DTSTART: "20270112T150000Z",
        DTEND: "20270112T153000Z",
        LOCATION: "24 W 21st St\\, 4th floor\\, New York\\, NY",
        ATTENDEE: `mailto:${parties[role].email}`,
      },
    ]);
  });

  test("withdraws the invitation after a cancellation", async () => {
    const { viewing, ...parties } = await createViewingWithParties(server.context);
    await acceptViewing(parties.provider, viewing);

    await cancelViewing(parties.provider, viewing, "A pipe burst");

    const [invitation, withdrawal] = await listMailedCalendars(parties[role]);
    expect(withdrawal).toMatchObject({ METHOD: "CANCEL", UID: invitation.UID, SEQUENCE: "1" });
  });
});

test("an invitation holds the instant, and names the listing's local time", async () => {
  const listingOverrides = { city: "Chicago, IL", timeZone: "America/Chicago" };
  const { provider, listing } = await createViewingParties(server.context, listingOverrides);
  const slots = [new Date("2027-01-12T14:00:00-06:00")];
  const viewing = await createViewing(server.context, { listing, slots });

  await acceptViewing(provider, viewing).expect(200);

  expect(await listMailedCalendars(provider)).toMatchObject([
    { DTSTART: "20270112T200000Z", DESCRIPTION: expect.stringContaining("2:00 PM CT") },
  ]);
});

test("a title made of emoji survives line folding", async () => {
  const title = `A${"🏢".repeat(60)}`;
  const { provider, listing } = await createViewingParties(server.context, { title });
  const viewing = await createViewing(server.context, { listing });

  await acceptViewing(provider, viewing).expect(200);

  expect(await listMailedCalendars(provider)).toMatchObject([{ SUMMARY: `Viewing: ${title}` }]);
});
