const sharp = require("sharp");
const { decideQueueItem } = require("../../services/moderation/queueDecisions");
const { submitCheck } = require("../../services/screening/checkSubmission");
const { saveScreeningProfile } = require("../../services/screening/screeningProfiles");
const { backdateContext, getFutureDate } = require("./backdating");

const SCREENING_PROFILES = {
  maya: {
    companyName: "Fieldnote Studio",
    jobTitle: "Founder",
    teamSize: 8,
    intendedUse: "Product design studio, with a client visit about once a week.",
    monthlyBudget: 5500,
    referencesCount: 2,
  },
  jonah: {
    companyName: "Weiss & Park LLP",
    jobTitle: "Partner",
    teamSize: 5,
    intendedUse: "Immigration law practice.",
    monthlyBudget: 4000,
    referencesCount: 3,
  },
  aisha: {
    companyName: "Tidewater Analytics",
    jobTitle: "Head of Operations",
    teamSize: 7,
    intendedUse: "Software team, in the office four days a week.",
    monthlyBudget: 4500,
    referencesCount: 0,
  },
};

function renderSampleDocument(displayName) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
    <rect width="860" height="540" fill="#e3eaee"/><rect width="860" height="110" fill="#2e4769"/>
    <text x="48" y="70" font-size="38" fill="#fff">SAMPLE IDENTITY CARD</text>
    <rect x="48" y="170" width="230" height="300" rx="16" fill="#fff"/>
    <circle cx="163" cy="285" r="58" fill="#a2c2d8"/><path d="M68 470a95 105 0 0 1 190 0" fill="#a2c2d8"/>
    <text x="320" y="250" font-size="48">${displayName}</text>
    <path d="M320 320h420M320 380h300M320 440h360" stroke="#a2c2d8" stroke-width="22"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function submitSampleCheck(context, seeker) {
  const uploadKey = seeker.id;
  await context.uploadStorage.writeFile(uploadKey, await renderSampleDocument(seeker.displayName));
  const check = await submitCheck(context, seeker, { uploadKey });
  await context.uploadStorage.deleteFile(uploadKey);
  return check;
}

/** Completes three screening profiles, with one passed check and one that awaits review. */
async function seedScreening(context, accounts) {
  const pastContext = backdateContext(context, 300);
  const moveInDate = getFutureDate(context, 23);
  for (const [name, profile] of Object.entries(SCREENING_PROFILES)) {
    await saveScreeningProfile(pastContext, accounts[name], { ...profile, moveInDate });
  }
  const { id } = await submitSampleCheck(pastContext, accounts.maya);
  await decideQueueItem(pastContext, accounts.morgan, { id, action: "verify" });
  await submitSampleCheck(backdateContext(context, 6), accounts.aisha);
}

module.exports = { seedScreening };
