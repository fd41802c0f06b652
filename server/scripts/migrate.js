const { runCommand } = require("./command");
const { migrateDatabase } = require("./databaseMigration");

runCommand(async () => {
  await migrateDatabase(process.env.DATABASE_URL);
  console.log("The schema and the postal table are up to date.");
});
