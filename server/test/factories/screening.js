const { randomUUID } = require("node:crypto");
const { createMember } = require("./profiles");

const PDF_CONTENT = Buffer.from("%PDF-1.4\n% Business license 4471\n%%EOF\n");

/** A request body for PUT /screening that makes the profile complete. */
function buildScreeningInput(overrides = {}) {
  return {
    companyName: "Fieldnote Studio",
    jobTitle: "Founder",
    teamSize: 8,
    intendedUse: "Design work and client meetings",
    moveInDate: "2027-03-01",
    monthlyBudget: 5500,
    referencesCount: 2,
    ...overrides,
  };
}

/** Creates a member with a complete screening profile. `overrides` are Profile attributes. */
async function createSeeker(context, overrides) {
  const member = await createMember(context, overrides);
  await context.models.ScreeningProfile.create({
    ...buildScreeningInput(),
    userId: member.id,
    updatedAt: context.clock.now(),
  });
  return member;
}

/** Creates a BackgroundCheck row, by default submitted, and stores its document. */
async function createCheck(context, { status = "submitted", ...overrides }) {
  const now = context.clock.now();
  const documentPath = `${randomUUID()}.pdf`;
  await context.documentStorage.writeFile(documentPath, PDF_CONTENT);
  return context.models.BackgroundCheck.create({
    status,
    consentAt: now,
    documentPath,
    documentType: "application/pdf",
    reviewedAt: status === "submitted" ? null : now,
    note: status === "failed" ? "The license has expired." : null,
    ...overrides,
  });
}

module.exports = { PDF_CONTENT, buildScreeningInput, createCheck, createSeeker };
