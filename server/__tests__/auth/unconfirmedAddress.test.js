const { postCode, postLogin, requestCode, signUpMember } = require("../../test/factories/accounts");
const { buildScreeningInput, createCheck } = require("../../test/factories/screening");
const { createViewing } = require("../../test/factories/viewings");
const { listStoredFiles } = require("../../test/storedData");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

/** Signs up, and stores a screening profile and a check document. */
async function signUpSeeker() {
  const member = await signUpMember(server);
  await server.requestAs(member).put("/screening").send(buildScreeningInput()).expect(200);
  await createCheck(server.context, { userId: member.id });
  return member;
}

async function signInWithoutToken({ email }) {
  const code = await requestCode(server, email);
  return (await postCode(server, { email, code }).expect(200)).body;
}

async function signInWithToken({ email }, tokenHolder) {
  const code = await requestCode(server, email);
  await server.requestAs(tokenHolder).post("/auth/code/verify").send({ email, code }).expect(200);
}

describe("a confirmation by a caller without the account's token", () => {
  test("tells the caller that the credentials were revoked", async () => {
    const registrant = await signUpMember(server);

    expect(await signInWithoutToken(registrant)).toMatchObject({
      credentialsRevoked: true,
      profile: { id: registrant.id, emailConfirmed: true, hasPassword: false },
    });
  });

  test("revokes the password", async () => {
    const registrant = await signUpMember(server);

    await signInWithoutToken(registrant);

    await postLogin(server, registrant).expect(401);
  });

  test("revokes the earlier tokens", async () => {
    const registrant = await signUpMember(server);

    await signInWithoutToken(registrant);

    await server.requestAs(registrant).get("/account").expect(401);
  });

  test("erases the phone number", async () => {
    const registrant = await signUpMember(server);
    const changes = { phone: "212 555 0199", showPhone: true };
    await server.requestAs(registrant).patch("/account").send(changes).expect(200);

    const { profile } = await signInWithoutToken(registrant);

    expect(profile).toMatchObject({ phone: null, showPhone: false });
  });

  test("withdraws the consent to share screening data", async () => {
    const registrant = await signUpSeeker();
    const viewing = await createViewing(server.context, {
      seeker: registrant,
      shareScreening: true,
    });

    await signInWithoutToken(registrant);

    expect((await viewing.reload()).shareScreening).toBe(false);
  });

  test("erases the screening profile", async () => {
    await signInWithoutToken(await signUpSeeker());

    expect(await server.context.models.ScreeningProfile.count()).toBe(0);
  });

  test("deletes the check documents", async () => {
    await signInWithoutToken(await signUpSeeker());

    expect(await listStoredFiles(server.context)).toEqual([]);
  });

  test("has the same effect when the caller holds another account's token", async () => {
    const registrant = await signUpMember(server);

    await signInWithToken(registrant, await signUpMember(server, { email: "other@example.com" }));

    await postLogin(server, registrant).expect(401);
  });

  test("has the same effect when it is a password reset", async () => {
    const { email } = await signUpSeeker();
    const input = { email, code: await requestCode(server, email), password: "a new password" };

    await server.requestAsGuest().post("/auth/password/reset").send(input).expect(200);

    expect(await server.context.models.ScreeningProfile.count()).toBe(0);
  });
});

test("a confirmation with the account's token keeps the password and the screening data", async () => {
  const member = await signUpSeeker();

  await signInWithToken(member, member);

  await postLogin(server, member).expect(200);
  expect(await server.context.models.ScreeningProfile.count()).toBe(1);
});

test("a code sign-in to a confirmed address keeps the password and the tokens", async () => {
  const member = await signUpMember(server);
  await signInWithToken(member, member);

  await signInWithoutToken(member);

  await postLogin(server, member).expect(200);
  await server.requestAs(member).get("/account").expect(200);
});
