import { STACK_ROUTES } from "../../src/navigation/routes";
import { ENUMS } from "../../src/services/api/constants";
import { getTargetRoute } from "../../src/utils/notificationTargets";

test.each(ENUMS.NotificationTargetType)("a %s target has the parameters of its route", (type) => {
  const { name, params = {} } = getTargetRoute({ type, id: "target-1" });

  const { path } = STACK_ROUTES.find((route) => route.name === name);
  const expectedNames = Array.from(path.matchAll(/:(\w+)/g), (match) => match[1]);
  expect(Object.keys(params)).toEqual(expectedNames);
});

test("an unknown target opens the notification list", () => {
  expect(getTargetRoute({ type: "invoice", id: "target-1" }).name).toBe("Notifications");
});
