const { PHONE_SIZES } = require("./phoneSizes");

const ACTION_TIMEOUT_MS = 20_000;
const IDLE_DURATION_MS = 400;
const CONTROL_ROLES = ["button", "tab", "link", "radio", "checkbox", "switch", "menuitem"];
const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

/** The preview in a phone-sized browser context of its own, as on a fresh install. */
class AppPage {
  #pendingRequests = new Set();
  #lastActivityAtMs = Date.now();
  #previewUrl;
  #apiUrl;
  #cdpSession;

  /** The messages of the app's uncaught errors. */
  errors = [];

  static async create({ browser, previewUrl, apiUrl }) {
    const context = await browser.newContext({
      deviceScaleFactor: 2,
      locale: "en-US",
      timezoneId: "America/New_York",
      reducedMotion: "reduce",
      permissions: ["clipboard-read", "clipboard-write", "geolocation"],
      geolocation: { latitude: 40.7411, longitude: -73.9897 },
    });
    const page = await context.newPage();
    const cdpSession = await context.newCDPSession(page);
    const app = new AppPage({ page, cdpSession, previewUrl, apiUrl });
    await app.setPhoneSize(PHONE_SIZES[0]);
    await app.#storeBeforeLoad("preview.apiUrl", apiUrl);
    return app;
  }

  constructor({ page, cdpSession, previewUrl, apiUrl }) {
    this.page = page;
    this.#cdpSession = cdpSession;
    this.#previewUrl = previewUrl;
    this.#apiUrl = apiUrl;
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on("pageerror", (error) => this.errors.push(error.message));
    page.on("request", (request) => this.#pendingRequests.add(request));
    page.on("requestfinished", (request) => this.#settleRequest(request));
    page.on("requestfailed", (request) => this.#settleRequest(request));
  }

  /** Makes the next `open` start with the user's session. */
  async signInAs({ token, profile }) {
    await this.#storeBeforeLoad("preview.token", token);
    await this.#storeBeforeLoad("session:profile", JSON.stringify(profile));
  }

  /** Makes the next `open` skip Welcome. */
  browseAsGuest() {
    return this.#storeBeforeLoad("session:hasChosenGuest", "true");
  }

  /** Makes the photo pickers fail from the next `open`. */
  denyPhotoPermission() {
    return this.#storeBeforeLoad("preview.photoPermission", "denied");
  }

  /** Emulates the phone's text size setting from the next `open`; 2 is 200%. */
  setFontScale(fontScale) {
    return this.#storeBeforeLoad("preview.fontScale", fontScale);
  }

  /** Launches the app at a deep link path. */
  async open(path = "/") {
    await this.page.goto(this.#previewUrl + path);
    await this.page.locator("[role]").first().waitFor({ state: "attached" });
    await this.waitUntilIdle();
  }

  /** Taps the topmost control whose accessible name equals a string or matches a RegExp. */
  async tap(name) {
    await CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last()
      .click();
    await this.waitUntilIdle();
  }

  fill(label, text) {
    return this.page.getByRole("textbox", { name: label, exact: true }).last().fill(text);
  }

  waitForText(text) {
    return this.#locateText(text).waitFor();
  }

  scrollToText(text) {
    return this.#locateText(text).evaluate((element) =>
      element.scrollIntoView({ block: "center" }),
    );
  }

  /** Taps the control that opens a photo or document picker, and picks the files. */
  async pickFiles(controlName, filePaths) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tap(controlName),
    ]);
    await fileChooser.setFiles(filePaths);
    await this.waitUntilIdle();
  }

  /** Confirms the open picker with `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` in its time zone. */
  async confirmPicker(value) {
    await this.page.getByTestId("picker-input").fill(value);
    await this.tap("Done");
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Answers the API requests whose path equals a string or matches a RegExp. */
  stubRequests(path, json, status = 200) {
    return this.#routeApi(path, (route) => route.fulfill({ status, json, headers: CORS_HEADERS }));
  }

  failRequests(path) {
    return this.stubRequests(path, { code: "internal_error", message: "Stubbed failure" }, 500);
  }

  /** Leaves the matching API requests unanswered, which keeps a screen in its loading state. */
  stallRequests(path) {
    return this.#routeApi(path, (route) => this.#settleRequest(route.request()));
  }

  async waitUntilIdle() {
    this.#lastActivityAtMs = Date.now();
    const deadlineMs = Date.now() + ACTION_TIMEOUT_MS;
    while (Date.now() < deadlineMs && !this.#isIdle()) {
      await this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 100)));
    }
  }

  async setPhoneSize({ width, height, insets }) {
    // An open sheet recomputes its position only on a resize, so the insets must apply first.
    await this.#cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await this.waitUntilIdle();
    await this.page.setViewportSize({ width, height });
  }

  close() {
    return this.page.context().close();
  }

  #isIdle() {
    return (
      this.#pendingRequests.size === 0 && Date.now() - this.#lastActivityAtMs > IDLE_DURATION_MS
    );
  }

  #settleRequest(request) {
    this.#pendingRequests.delete(request);
    this.#lastActivityAtMs = Date.now();
  }

  #locateText(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  #routeApi(path, handleRoute) {
    const isMatch = ({ origin, pathname }) =>
      origin === this.#apiUrl && (path instanceof RegExp ? path.test(pathname) : pathname === path);
    return this.page.route(isMatch, handleRoute);
  }

  #storeBeforeLoad(key, value) {
    return this.page.addInitScript((entry) => localStorage.setItem(...entry), [key, value]);
  }
}

module.exports = { AppPage };
