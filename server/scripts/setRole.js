const readline = require("node:readline/promises");
const { schemas } = require("../config/contract");
const { findProfileByEmail, setRole } = require("../services/account/roles");
const { runCommand, runWithDatabase } = require("./command");

const USAGE = `Usage: npm run grant-moderator -- EMAIL
       npm run revoke-moderator -- EMAIL`;

// Anyone can sign up with a staff member's address. A script cannot answer a prompt, so it gets
// only the warning.
async function confirmGrantToUnconfirmedAddress({ email, displayName, createdAt }) {
  console.warn(
    `Warning: ${email} is not confirmed, so another person may have registered it. ` +
      `The account was created at ${createdAt.toISOString()} as ${JSON.stringify(displayName)}.`,
  );
  if (!process.stdin.isTTY) return;

  const terminal = readline.createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question("Grant the moderator role anyway? [y/N] ");
  terminal.close();
  if (!/^y(es)?$/i.test(answer.trim())) throw new Error(`The role of ${email} is unchanged`);
}

async function changeRole(context, { email, role }) {
  const profile = await findProfileByEmail(context, email);
  if (role === "moderator" && profile && !profile.emailConfirmedAt) {
    await confirmGrantToUnconfirmedAddress(profile);
  }
  const isUpdated = await setRole(context, { email, role });
  if (!isUpdated) throw new Error(`No account has the address ${email}`);
  console.log(`${email} now has the role ${role}.`);
}

runCommand(async () => {
  const [role, email] = process.argv.slice(2);
  if (!schemas.ProfileRole.enum.includes(role) || !email) throw new Error(USAGE);
  await runWithDatabase(process.env.DATABASE_URL, (context) =>
    changeRole(context, { email, role }),
  );
});
