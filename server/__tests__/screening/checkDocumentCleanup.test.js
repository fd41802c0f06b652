const fs = require("node:fs/promises");
const path = require("node:path");
const { DAY_MS, HOUR_MS, MINUTE_MS } = require("../../domain/time");
const cleanupJob = require("../../services/cron/checkDocumentCleanupJob");
const { createMember } = require("../../test/factories/profiles");
const { createCheck, PDF_CONTENT } = require("../../test/factories/screening");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function countFilesAfterCleanup(elapsedMs) {
  server.clock.advanceTime(elapsedMs);
  await cleanupJob.run(server.context);
  return (await fs.readdir(server.context.documentStorage.directory)).length;
}

async function storeOrphanedFile() {
  const { clock, documentStorage } = server.context;
  await documentStorage.writeFile("orphan.pdf", PDF_CONTENT);
  await fs.utimes(path.join(documentStorage.directory, "orphan.pdf"), clock.now(), clock.now());
}

test.each([
  { status: "passed", dayCount: 29, fileCount: 1 },
  { status: "passed", dayCount: 30, fileCount: 0 },
  { status: "failed", dayCount: 30, fileCount: 0 },
  { status: "submitted", dayCount: 60, fileCount: 1 },
])("a $status check has $fileCount files after $dayCount days", async (testCase) => {
  const member = await createMember(server.context);
  await createCheck(server.context, { userId: member.id, status: testCase.status });

  expect(await countFilesAfterCleanup(testCase.dayCount * DAY_MS)).toBe(testCase.fileCount);
});

test("a check keeps its status after its document is deleted", async () => {
  const member = await createMember(server.context);
  await createCheck(server.context, { userId: member.id, status: "passed" });
  server.clock.advanceTime(30 * DAY_MS);
  await cleanupJob.run(server.context);

  const { body } = await server.requestAs(member).get("/screening");

  expect(body.check).toMatchObject({ status: "passed", documentType: null });
});

test("a file that no check refers to is deleted", async () => {
  await storeOrphanedFile();

  expect(await countFilesAfterCleanup(2 * HOUR_MS)).toBe(0);
});

test("the file of a submission in progress is kept", async () => {
  await storeOrphanedFile();

  expect(await countFilesAfterCleanup(MINUTE_MS)).toBe(1);
});
