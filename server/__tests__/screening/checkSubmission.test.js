const { randomUUID } = require("node:crypto");
const { UnavailableError } = require("../../domain/errors");
const { createImage } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { createCheck, PDF_CONTENT } = require("../../test/factories/screening");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let member;

beforeEach(async () => {
  member = await createMember(server.context);
});

function submitDocument(content = PDF_CONTENT, consent = "true") {
  return server
    .requestAs(member)
    .post("/checks")
    .field("consent", consent)
    .attach("document", content, "license.pdf");
}

test("a submitted document can be downloaded by its owner", async () => {
  const { body: check } = await submitDocument().expect(201);

  const response = await server.requestAs(member).get(`/checks/${check.id}/document`);

  expect([response.type, response.body]).toEqual(["application/pdf", PDF_CONTENT]);
});

test.each(["jpeg", "png"])("a %s image is recognized by its content", async (format) => {
  const { body } = await submitDocument(await createImage().toFormat(format).toBuffer());

  expect(body).toMatchObject({ status: "submitted", documentType: `image/${format}` });
});

test.each([
  ["an HTML file named .pdf", Buffer.from("<html></html>")],
  ["an empty file", Buffer.alloc(0)],
])("%s is refused", async (_name, content) => {
  const { body } = await submitDocument(content).expect(400);

  expect(body.fields).toEqual({ document: "unsupported_document" });
});

test("a document over 10 MB is refused", async () => {
  await submitDocument(Buffer.concat([PDF_CONTENT, Buffer.alloc(10 * 1024 * 1024)])).expect(413);
});

test("a text field is not a document", async () => {
  const fields = { consent: "true", document: "license" };

  const { body } = await server.requestAs(member).post("/checks").field(fields).expect(400);

  expect(body.fields).toEqual({ document: "required" });
});

test("a submission without consent is refused", async () => {
  const { body } = await submitDocument(PDF_CONTENT, "false").expect(400);

  expect(body.fields).toEqual({ consent: "invalid" });
});

test.each(["submitted", "passed"])("a %s check cannot be followed by another", async (status) => {
  await createCheck(server.context, { userId: member.id, status });

  const { body } = await submitDocument().expect(409);

  expect(body.code).toBe("check_exists");
});

test("a failed check can be resubmitted", async () => {
  await createCheck(server.context, { userId: member.id, status: "failed" });
  await submitDocument().expect(201);

  const { body } = await server.requestAs(member).get("/screening");

  expect(body.check).toMatchObject({ status: "submitted", note: null });
});

test("simultaneous submissions create one check", async () => {
  const responses = await Promise.all([submitDocument(), submitDocument(), submitDocument()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test("a retry with the same Idempotency-Key returns the first check", async () => {
  const key = randomUUID();
  const firstResponse = await submitDocument().set("Idempotency-Key", key);

  const retryResponse = await submitDocument().set("Idempotency-Key", key).expect(201);

  expect(retryResponse.body).toEqual(firstResponse.body);
});

test("a storage failure leaves no check", async () => {
  const storageError = new UnavailableError("storage_unavailable", "File storage failed: ENOSPC");
  jest.spyOn(server.context.documentStorage, "writeFile").mockRejectedValueOnce(storageError);

  await submitDocument().expect(503);

  expect(await server.context.models.BackgroundCheck.count()).toBe(0);
});
