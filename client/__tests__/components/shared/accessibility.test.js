import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Banner } from "../../../src/components/shared/Banner";
import { Button } from "../../../src/components/shared/Button";
import { Chip } from "../../../src/components/shared/Chip";
import { IconButton } from "../../../src/components/shared/IconButton";
import { ListRow } from "../../../src/components/shared/ListRow";
import { Notice } from "../../../src/components/shared/Notice";
import { OptionRow } from "../../../src/components/shared/OptionRow";
import { SegmentedControl } from "../../../src/components/shared/SegmentedControl";
import { SwitchRow } from "../../../src/components/shared/SwitchRow";
import { TextButton } from "../../../src/components/shared/TextButton";
import { TextField } from "../../../src/components/shared/TextField";

const OPTIONS = [{ value: "first", label: "Name" }];

describe.each([
  { Control: Button, role: "button", props: { label: "Name", compact: true } },
  { Control: TextButton, role: "button", props: { label: "Name" } },
  { Control: IconButton, role: "button", props: { label: "Name", icon: "x" } },
  { Control: ListRow, role: "button", props: { title: "Name" } },
  { Control: Chip, role: "checkbox", props: { label: "Name", selected: true }, checked: true },
  { Control: OptionRow, role: "radio", props: { label: "Name", selected: true }, checked: true },
  { Control: SwitchRow, role: "switch", props: { label: "Name", value: true }, checked: true },
  {
    Control: SegmentedControl,
    role: "tab",
    props: { options: OPTIONS, value: "first" },
    selected: true,
  },
])("$Control", ({ Control, role, props, ...state }) => {
  test("has a role, a name and its state", () => {
    render(<Control {...props} onPress={jest.fn()} />);

    expect(screen.getByRole(role, { name: "Name", ...state })).toBeOnTheScreen();
  });

  test("is at least 44 points high", () => {
    render(<Control {...props} onPress={jest.fn()} />);

    const { height, minHeight } = StyleSheet.flatten(screen.getByRole(role).props.style);
    expect(height ?? minHeight).toBeGreaterThanOrEqual(44);
  });
});

test.each([
  { Component: TextField, props: { label: "Title", error: "Message" } },
  { Component: Notice, props: { tone: "error", message: "Message" } },
  { Component: Banner, props: { icon: "wifi-off", message: "Message" } },
])("$Component announces its message", ({ Component, props }) => {
  render(<Component {...props} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Message");
});
