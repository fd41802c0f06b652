import { fireEventAsync, screen } from "@testing-library/react-native";
import { Pressable, View } from "react-native";

// Each view puts its props on a host element, where tests can read them and fire their callbacks:
// fireEvent(screen.getByTestId("listings-map"), "boundsChange", [west, south, east, north]).

export function FakeListingsMap(props) {
  return (
    <View testID="listings-map" {...props}>
      {props.pins.map(({ id, label }) => (
        <Pressable
          key={id}
          testID="map-pin"
          role="button"
          aria-label={label}
          aria-selected={id === props.selectedPinId}
          onPress={() => props.onPinPress(id)}
        />
      ))}
    </View>
  );
}

export function FakePinMap(props) {
  return <View testID="pin-map" {...props} />;
}

export function FakeDatePicker(props) {
  return <View testID="picker" {...props} />;
}

export function FakeOptionPicker(props) {
  return (
    <View testID="picker" {...props}>
      {props.options.map(({ value, label }) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={label}
          onPress={() => props.onConfirm(value)}
        />
      ))}
    </View>
  );
}

/** Confirms the open picker with a `YYYY-MM-DD` string, a Date or an option's value. */
export async function confirmPicker(value) {
  await fireEventAsync(await screen.findByTestId("picker"), "confirm", value);
}
