const { deleteAccount } = require("../../services/account/accountDeletion");
const { authenticateToken } = require("../../services/auth/tokens");
const { createActiveMember, PERSONAL_DATA } = require("../../test/factories/activeMember");
const { findTablesContaining, listStoredFiles } = require("../../test/storedData");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const LIST_PROFILE_REFERENCES_SQL = `
  SELECT conrelid::regclass::text AS "tableName", attname AS "columnName"
  FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
  WHERE confrelid = 'profiles'::regclass
  ORDER BY 1, 2`;

/** Maps the name of each value of PERSONAL_DATA that is stored to the tables that contain it. */
async function locatePersonalData() {
  const tableNamesByValueName = {};
  for (const [valueName, value] of Object.entries(PERSONAL_DATA)) {
    const tableNames = await findTablesContaining(server.context, value);
    if (tableNames.length > 0) tableNamesByValueName[valueName] = tableNames;
  }
  return tableNamesByValueName;
}

/** Lists the schema's foreign keys to profiles through which no row refers to `member`. */
async function listUnusedProfileReferences(member) {
  const { queryPrepared } = server.context;
  const unusedReferences = [];
  for (const { tableName, columnName } of await queryPrepared(LIST_PROFILE_REFERENCES_SQL)) {
    const sql = `SELECT FROM ${tableName} WHERE ${columnName} = $1`;
    const rows = await queryPrepared(sql, [member.id]);
    if (rows.length === 0) unusedReferences.push(`${tableName}.${columnName}`);
  }
  return unusedReferences;
}

async function deleteActiveMember() {
  const fixture = await createActiveMember(server);
  await server.requestAs(fixture.member).delete("/account").expect(204);
  return fixture;
}

describe("createActiveMember", () => {
  test("stores every value of PERSONAL_DATA", async () => {
    await createActiveMember(server);

    expect(Object.keys(await locatePersonalData())).toEqual(Object.keys(PERSONAL_DATA));
  });

  // A new table that refers to accounts fails this test until the factory writes to it.
  test("uses every foreign key to profiles", async () => {
    const { member } = await createActiveMember(server);

    expect(await listUnusedProfileReferences(member)).toEqual([]);
  });
});

test("leaves the user's personal data in no table", async () => {
  await deleteActiveMember();

  expect(await locatePersonalData()).toEqual({});
});

test("leaves the user's id only in records that other users or moderators still need", async () => {
  const { member } = await deleteActiveMember();

  expect((await findTablesContaining(server.context, member.id)).sort()).toEqual([
    "audit_events",
    "background_checks",
    "conversations",
    "inbox_entries",
    "listings",
    "messages",
    "profiles",
    "reports",
    "viewing_requests",
  ]);
});

test("leaves only other users' files in storage", async () => {
  const { reviewedCheck } = await deleteActiveMember();

  expect(await listStoredFiles(server.context)).toEqual([reviewedCheck.documentPath]);
});

test("keeps the account and its files when the transaction fails", async () => {
  const { member } = await createActiveMember(server);
  const expectedFiles = await listStoredFiles(server.context);
  const viewer = await authenticateToken(server.context, member.token);
  const failure = new Error("Simulated database failure");
  jest.spyOn(server.context.models.Notification, "destroy").mockRejectedValueOnce(failure);

  await expect(deleteAccount(server.context, viewer)).rejects.toBe(failure);

  await server.requestAs(member).get("/account").expect(200);
  expect(await listStoredFiles(server.context)).toEqual(expectedFiles);
});
