const { apiDocument } = require("../../config/contract");
const { PRIVATE_MARKER, createAccessFixture } = require("../../test/access/accessFixture");
const { OPERATIONS_BY_RULE } = require("../../test/access/accessRules");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

// Callers go in this order. The last one's success proves that the refused requests were valid.
const EXPECTED_OUTCOMES = {
  public: { suspendedMember: "unauthenticated", guest: "allowed", unrelatedMember: "allowed" },
  member: {
    suspendedMember: "unauthenticated",
    guest: "unauthenticated",
    unrelatedMember: "allowed",
  },
  owner: {
    suspendedMember: "unauthenticated",
    guest: "unauthenticated",
    unrelatedMember: "not_found",
    owner: "allowed",
  },
  moderator: {
    suspendedMember: "unauthenticated",
    guest: "unauthenticated",
    unrelatedMember: "forbidden",
    owner: "forbidden",
    moderator: "allowed",
  },
};

const PRIVATE_DATA_READERS = ["owner", "moderator"];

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

function getOutcome(callerName, response, { errorStatus }) {
  if (response.text?.includes(PRIVATE_MARKER) && !PRIVATE_DATA_READERS.includes(callerName)) {
    return "private_data_exposed";
  }
  const { code = `status ${response.status}` } = response.body;
  const isExpectedError = response.status === errorStatus && code !== "unauthenticated";
  return response.ok || isExpectedError ? "allowed" : code;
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
    const response = await sendRequest(fixture[callerName], operation, request);
    outcomes[callerName] = getOutcome(callerName, response, request);
  }

  expect(outcomes).toEqual(EXPECTED_OUTCOMES[rule]);
});
