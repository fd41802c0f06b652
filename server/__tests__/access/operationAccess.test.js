const { apiDocument } = require("../../config/contract");
const {
  PRIVATE_MARKER,
  createAccessFixture,
  readOwnerRecords,
} = require("../../test/access/accessFixture");
const { OPERATIONS_BY_RULE } = require("../../test/access/accessRules");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const UNAUTHENTICATED_OUTCOMES = { suspendedMember: "unauthenticated", guest: "unauthenticated" };

// Callers go in this order. The last one's success proves that the refused requests were valid.
const EXPECTED_OUTCOMES = {
  public: { suspendedMember: "unauthenticated", guest: "allowed", unrelatedMember: "allowed" },
  member: { ...UNAUTHENTICATED_OUTCOMES, unrelatedMember: "allowed" },
  provider: {
    ...UNAUTHENTICATED_OUTCOMES,
    unrelatedMember: "not_found",
    moderator: "forbidden",
    owner: "allowed",
  },
  owner: {
    ...UNAUTHENTICATED_OUTCOMES,
    unrelatedMember: "not_found",
    moderator: "not_found",
    owner: "allowed",
  },
  ownerOrModerator: {
    ...UNAUTHENTICATED_OUTCOMES,
    unrelatedMember: "not_found",
    moderator: "allowed",
    owner: "allowed",
  },
  moderator: {
    ...UNAUTHENTICATED_OUTCOMES,
    unrelatedMember: "forbidden",
    owner: "forbidden",
    moderator: "allowed",
  },
};

const PRIVILEGED_CALLER_NAMES = ["owner", "moderator"];

const CONTRACT_OPERATIONS = new Map(
  Object.entries(apiDocument.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem)
      .filter(([method]) => method !== "parameters")
      .map(([method, { operationId }]) => [operationId, { method, path }]),
  ),
);

const STATED_RULES = Object.entries(OPERATIONS_BY_RULE).flatMap(([rule, operations]) =>
  Object.entries(operations).map(([operationId, buildRequest]) => [
    operationId,
    rule,
    buildRequest,
  ]),
);

function sendRequest(caller, { method, path }, { id, query = {}, json, form, file }) {
  const agent = caller ? server.requestAs(caller) : server.requestAsGuest();
  const request = agent[method](path.replace(/\{\w+\}/, id)).query(query);
  if (file) return request.field(form ?? {}).attach(file.field, file.content, file.name);
  return form ? request.type("form").send(form) : request.send(json);
}

function getAccessResult(response, { errorStatus }) {
  const { code = `status ${response.status}` } = response.body;
  const isExpectedError = response.status === errorStatus && code !== "unauthenticated";
  return response.ok || isExpectedError ? "allowed" : code;
}

// An operation that any member may call must still neither reveal nor change the owner's records.
async function callOperation({ fixture, callerName, operation, request }) {
  const recordsBefore = await readOwnerRecords(fixture);
  const response = await sendRequest(fixture[callerName], operation, request);
  const accessResult = getAccessResult(response, request);

  if (accessResult === "allowed" && PRIVILEGED_CALLER_NAMES.includes(callerName)) return "allowed";
  if (response.text?.includes(PRIVATE_MARKER)) return "private_data_exposed";
  if ((await readOwnerRecords(fixture)) !== recordsBefore) return "private_data_changed";
  return accessResult;
}

test("every operation of the contract has exactly one rule in test/access/accessRules.js", () => {
  const statedOperationIds = STATED_RULES.map(([operationId]) => operationId);

  expect(statedOperationIds.sort()).toEqual([...CONTRACT_OPERATIONS.keys()].sort());
});

test.each(STATED_RULES)("%s enforces %s access", async (operationId, rule, buildRequest) => {
  const operation = CONTRACT_OPERATIONS.get(operationId);
  const fixture = await createAccessFixture(server.context);

  const outcomes = {};
  for (const callerName of Object.keys(EXPECTED_OUTCOMES[rule])) {
    const request = await buildRequest(fixture);
    outcomes[callerName] = await callOperation({ fixture, callerName, operation, request });
  }

  expect(outcomes).toEqual(EXPECTED_OUTCOMES[rule]);
});
