const { execFile } = require("node:child_process");
const fs = require("node:fs/promises");
const path = require("node:path");
const { promisify } = require("node:util");
const { resolvePostalCode } = require("../../services/places/postalCodes");
const { ensurePostalTable, importPostalFile } = require("../../services/places/postalImport");
const { useTestServer } = require("../../test/testServer");

const PUERTO_RICO_LINES = ["PR|00901|San Juan|San Juan|127|||||18.465|-66.1057|4"];

const GERMANY_LINES = [
  "DE|80331|München|Bayern|BY|Upper Bavaria|091|München|09162|48.1345|11.571|4",
  "DE|10961|Berlin Kreuzberg|Berlin|BE||00|Berlin, Stadt|11000|52.4926|13.3975|4",
  "DE|01945|Kroppen|Brandenburg|BB||00|Oberspreewald-Lausitz|12066|51.3833|13.8|4",
  "DE|01945|Ruhland|Brandenburg|BB||00|Oberspreewald-Lausitz|12066|51.4576|13.8664|4",
];

async function writePostalFile({ config }, lines) {
  const filePath = path.join(config.storageDirectory, "postal.txt");
  await fs.writeFile(filePath, lines.join("\r\n").replaceAll("|", "\t"));
  return filePath;
}

async function importLines(context, mode, lines) {
  return importPostalFile(context, { filePath: await writePostalFile(context, lines), mode });
}

const findCity = async (context, postalCode) =>
  (await resolvePostalCode(context, postalCode))?.city;

describe("adding a territory", () => {
  const server = useTestServer();

  test("the command uses the country code as the state", async () => {
    const filePath = await writePostalFile(server.context, PUERTO_RICO_LINES);
    const scriptPath = require.resolve("../../scripts/importPostalCodes");
    const env = { ...process.env, DATABASE_URL: server.context.config.databaseUrl };

    await promisify(execFile)(process.execPath, [scriptPath, "add", filePath], { env });

    expect(await findCity(server.context, "00901")).toBe("San Juan, PR");
  });

  test("keeps the existing codes", async () => {
    await importLines(server.context, "add", PUERTO_RICO_LINES);

    expect(await findCity(server.context, "02110")).toBe("Boston, MA");
  });

  test("can be repeated", async () => {
    await importLines(server.context, "add", PUERTO_RICO_LINES);

    const result = await importLines(server.context, "add", PUERTO_RICO_LINES);

    expect(result.postalCodeCount).toBe(1);
  });

  test("refuses a code that another country already has", async () => {
    const lines = ["DE|10115|Berlin|Berlin|BE|||||52.5323|13.3846|4"];

    await expect(importLines(server.context, "add", lines)).rejects.toThrow(/overlaps.*10115/);
  });

  test("names the line that is not a postal record", async () => {
    const lines = [...PUERTO_RICO_LINES, "zip,city"];

    await expect(importLines(server.context, "add", lines)).rejects.toThrow("Line 2 of");
  });
});

describe("replacing the country", () => {
  const server = useTestServer();

  beforeAll(() => importLines(server.context, "replace", GERMANY_LINES));

  test("removes the previous codes", async () => {
    expect(await findCity(server.context, "02110")).toBeUndefined();
  });

  test("is not undone by a later migration", async () => {
    await ensurePostalTable(server.context);

    expect(await findCity(server.context, "80331")).toBe("München, BY");
  });

  test.each(["München", "munchen", "Muenchen", "Munich"])("finds %s", async (q) => {
    const response = await server.requestAsGuest().get("/places").query({ q });

    expect(response.body.items[0].city).toBe("München, BY");
  });

  test("gives a shared code to its most populous place", async () => {
    expect(await findCity(server.context, "01945")).toBe("Ruhland, BB");
  });

  test("puts a place that is named after its municipality in that city", async () => {
    expect(await findCity(server.context, "10961")).toBe("Berlin, BE");
  });
});
