import { useNavigation } from "@react-navigation/native";

/** Returns `openViewing(requestId)`, which goes back to the request if it is already in the stack. */
export function useOpenViewing() {
  const navigation = useNavigation();
  return (requestId) => navigation.navigate("ViewingRequest", { requestId }, { pop: true });
}
