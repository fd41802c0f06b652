import { Text } from "react-native";
import { useAuth } from "../src/context/AuthContext";
import { renderScreen } from "./renderScreen";

/** Like `renderScreen`, but shows the text "Session ended" once the account has left. */
export function renderMemberScreen(MemberScreen, options) {
  function SessionGate() {
    return useAuth().isSignedIn ? <MemberScreen /> : <Text>Session ended</Text>;
  }
  return renderScreen(SessionGate, options);
}
