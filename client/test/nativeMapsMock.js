import { useImperativeHandle } from "react";
import { View } from "react-native";

export const mapCommands = { animateToRegion: jest.fn(), animateCamera: jest.fn() };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapCommands);
  return <View testID="native-map" {...props} />;
}

export function Marker(props) {
  return <View accessible {...props} />;
}

export function UrlTile(props) {
  return <View testID="url-tile" {...props} />;
}
