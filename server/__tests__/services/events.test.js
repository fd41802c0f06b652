const { notifyListeners } = require("../../services/events");

const buildEvent = (id) => ({ type: "message.new", userIds: [], payload: { id } });

test("concurrent events share one statement, in their order", async () => {
  const context = { queryPrepared: jest.fn() };
  const events = ["first", "second"].map(buildEvent);

  await Promise.all(events.map((event) => notifyListeners(context, event)));

  const batches = context.queryPrepared.mock.calls.map(([, [, payloads]]) => payloads);
  expect(batches).toEqual([events.map((event) => JSON.stringify(event))]);
});

test("an event is sent after the previous statement has failed", async () => {
  const context = { queryPrepared: jest.fn().mockRejectedValueOnce(new Error("Connection lost")) };
  await notifyListeners(context, buildEvent("first")).catch(() => {});

  await notifyListeners(context, buildEvent("second"));

  expect(context.queryPrepared).toHaveBeenCalledTimes(2);
});
