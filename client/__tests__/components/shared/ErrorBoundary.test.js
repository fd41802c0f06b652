import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "../../../src/components/shared/ErrorBoundary";

test("recovers from a render error on Try again", () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error("Render failure");
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
