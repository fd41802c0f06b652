const { hashPassword } = require("../../services/auth/passwordHashing");

const TEST_PASSWORD = "floorlark-dev";

const TEST_LOGINS = {
  Seeker: "maya@example.com",
  Provider: "daniel@example.com",
  Moderator: "morgan@example.com",
};

const PROFILES = {
  maya: { displayName: "Maya Chen" },
  daniel: {
    displayName: "Daniel Reyes",
    phone: "+12125550142",
    showPhone: true,
    ratingCount: 23,
    ratingSum: 110,
  },
  morgan: { displayName: "Morgan Lee", role: "moderator" },
  priya: {
    displayName: "Priya Nair",
    phone: "+14155550117",
    showPhone: true,
    ratingCount: 41,
    ratingSum: 201,
  },
  marcus: { displayName: "Marcus Bell", ratingCount: 12, ratingSum: 55 },
  elena: {
    displayName: "Elena Petrova",
    phone: "+13125550163",
    showPhone: true,
    ratingCount: 7,
    ratingSum: 33,
  },
  tom: { displayName: "Tom Okafor" },
  grace: { displayName: "Grace Kim", ratingCount: 18, ratingSum: 81 },
  jonah: { displayName: "Jonah Weiss" },
  aisha: { displayName: "Aisha Rahman" },
};

const buildEmail = (name) => `${name}@example.com`;

const SEED_EMAILS = Object.keys(PROFILES).map(buildEmail);

/**
 * Creates the accounts, all with TEST_PASSWORD.
 * @returns {Promise<Record<string, object>>} The Profile rows, by the local part of their address.
 */
async function seedAccounts(context) {
  const passwordHash = await hashPassword(context, TEST_PASSWORD);
  const now = context.clock.now();
  const accounts = {};
  for (const [name, attributes] of Object.entries(PROFILES)) {
    accounts[name] = await context.models.Profile.create({
      email: buildEmail(name),
      emailConfirmedAt: now,
      passwordHash,
      createdAt: now,
      ...attributes,
    });
  }
  return accounts;
}

module.exports = { SEED_EMAILS, TEST_LOGINS, TEST_PASSWORD, seedAccounts };
