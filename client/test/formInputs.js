import { fireEventAsync, screen } from "@testing-library/react-native";

/** Enters each text into the input whose label is its key. */
export async function fillInputs(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}
