import { render, screen } from "@testing-library/react-native";
import { AppText } from "../../../src/components/shared/AppText";
import { Footer } from "../../../src/components/shared/Footer";

test("text scales to 200%", () => {
  render(<AppText>Content</AppText>);

  expect(screen.getByText("Content")).toHaveProp("maxFontSizeMultiplier", 2);
});

test("text in a fixed bar scales to 130%", () => {
  render(<Footer note="Note" />);

  expect(screen.getByText("Note")).toHaveProp("maxFontSizeMultiplier", 1.3);
});
