const fs = require("node:fs");
const cron = require("node-cron");

/**
 * @typedef {object} Job Every process runs every job, so `run` must be idempotent and safe to run
 *   concurrently.
 * @property {string} name
 * @property {string} schedule A cron expression, in UTC.
 * @property {(context: import("../../context").Context, signal: AbortSignal) => Promise<unknown>} run
 */

/** @returns {Job[]} The exports of each `*Job.js` file in this directory. */
function loadJobs() {
  return fs
    .readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith("Job.js"))
    .map((fileName) => require(`./${fileName}`));
}

/**
 * Schedules jobs. A job never overlaps its own previous run in this process.
 * @param {import("../../context").Context} context
 * @param {Job[]} [jobs] Defaults to all.
 * @returns {{stop: () => Promise<void>}} `stop` resolves when the runs in progress have ended.
 */
function startJobs(context, jobs = loadJobs()) {
  const abortController = new AbortController();
  const activeRuns = new Map();

  function startRun(job) {
    if (activeRuns.has(job.name)) return;
    const run = job
      .run(context, abortController.signal)
      .catch((error) => context.logger.error({ error, job: job.name }, "A scheduled job failed"))
      .finally(() => activeRuns.delete(job.name));
    activeRuns.set(job.name, run);
  }

  const tasks = jobs.map((job) =>
    cron.schedule(job.schedule, () => startRun(job), {
      timezone: "UTC",
      suppressMissedWarning: true,
    }),
  );

  return {
    async stop() {
      abortController.abort();
      await Promise.all(tasks.map((task) => task.destroy()));
      await Promise.all(activeRuns.values());
    },
  };
}

module.exports = { startJobs };
