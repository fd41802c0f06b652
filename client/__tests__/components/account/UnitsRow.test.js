import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { UnitsRow } from "../../../src/components/account/UnitsRow";
import { useFormatters } from "../../../src/context/FormattersContext";
import { buildProfile } from "../../../test/factories/profiles";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

function UnitsRowWithSize() {
  return (
    <>
      <UnitsRow />
      <Text>{useFormatters().formatSize(68)}</Text>
    </>
  );
}

test("choosing square feet changes how the app shows sizes", async () => {
  await renderScreen(UnitsRowWithSize, {
    api: { "PATCH /account": ({ body }) => buildProfile(body) },
  });

  await pressControl(/Units/);
  await pressControl("Square feet and miles", "radio");

  expect(await screen.findByText(/732\ssq\sft/)).toBeOnTheScreen();
});
