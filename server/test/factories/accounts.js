/** The request body that `signUpMember` sends by default. */
const SIGN_UP_INPUT = {
  email: "maya@example.com",
  password: "correct horse battery",
  displayName: "Maya Chen",
};

/** Signs up through the API, which leaves the address unconfirmed. Returns the profile and token. */
async function signUpMember(server, overrides = {}) {
  const input = { ...SIGN_UP_INPUT, ...overrides };
  const response = await server.requestAsGuest().post("/auth/signup").send(input).expect(201);
  return { ...response.body.profile, token: response.body.token, password: input.password };
}

function extractCode(mail) {
  return mail.text.match(/\b\d{6}\b/)[0];
}

/** Delivers the queued mail, and returns the one-time code of the last mail. */
async function readLatestCode(server) {
  const mails = await server.deliverMail();
  return extractCode(mails.at(-1));
}

/** Requests a one-time code for `email`, and returns it. */
async function requestCode(server, email) {
  await server.requestAsGuest().post("/auth/code/request").send({ email }).expect(204);
  return extractCode(server.smtp.mails.at(-1));
}

/** Returns a well-formed code that differs from `code`. */
function buildWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

function postLogin(server, { email, password }) {
  return server.requestAsGuest().post("/auth/login").send({ email, password });
}

function postCode(server, { email, code }) {
  return server.requestAsGuest().post("/auth/code/verify").send({ email, code });
}

module.exports = {
  SIGN_UP_INPUT,
  signUpMember,
  readLatestCode,
  requestCode,
  buildWrongCode,
  postLogin,
  postCode,
};
