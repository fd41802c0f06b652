const { schemas } = require("../config/contract");
const { setRole } = require("../services/account/profiles");
const { runCommand, runWithDatabase } = require("./command");

const USAGE = `Usage: npm run grant-moderator -- EMAIL
       npm run revoke-moderator -- EMAIL`;

runCommand(async () => {
  const [role, email] = process.argv.slice(2);
  if (!schemas.ProfileRole.enum.includes(role) || !email) throw new Error(USAGE);

  const profile = await runWithDatabase(process.env.DATABASE_URL, (context) =>
    setRole(context, { email, role }),
  );
  if (!profile) throw new Error(`No account has the address ${email}`);

  console.log(`${profile.email} now has the role ${role}.`);
  if (role === "moderator" && !profile.emailConfirmedAt) {
    console.warn("Warning: the address is not confirmed, so the account may be another person's.");
  }
});
