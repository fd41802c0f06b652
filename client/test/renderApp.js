import { renderAsync } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "../src/App";
import { prepareStubs } from "./stubs";

/**
 * Renders the whole app with a stubbed API and a fake device.
 *
 * @param {import("./stubs").StubOptions & {url?: string}} [options] `url` is a launch deep link.
 */
export async function renderApp({ url = null, ...stubOptions } = {}) {
  const stubs = await prepareStubs(stubOptions);
  Linking.getInitialURL.mockResolvedValue(url);
  await renderAsync(<App device={stubs.device} />);
  return stubs;
}
