import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

// Acceptance tests wait for a real server, possibly on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// TanStack Query notifies components from a timer, which can fire between two awaited steps.
notifyManager.setNotifyFunction((notify) => act(notify));

// Its cache expiry timers run for hours and would keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
