const { AppPage } = require("./AppPage");
const { startBackend } = require("./backend");
const { launchChromium } = require("./chromium");
const { startPreview } = require("./preview");

/**
 * Starts a server, the preview and Chromium.
 *
 * @param {{seed?: boolean}} [options]
 */
async function startEnvironment(options) {
  const results = await Promise.allSettled([
    startBackend(options),
    startPreview(),
    launchChromium(),
  ]);
  const [backend, preview, browser] = results.map((result) => result.value);

  async function stop() {
    await browser?.close();
    preview?.stop();
    await backend?.stop();
  }

  const failure = results.find((result) => result.status === "rejected");
  if (failure) {
    await stop();
    throw failure.reason;
  }
  const createApp = () => AppPage.create({ browser, previewUrl: preview.url, apiUrl: backend.url });
  return { backend, browser, createApp, stop };
}

module.exports = { startEnvironment };
