import { useRoute } from "@react-navigation/native";
import { Button } from "../shared/Button";
import { Footer } from "../shared/Footer";
import { useReviewNavigation } from "./useReviewNavigation";

/** Says why an item needs no decision, and lets a moderator who is working the queue move on. */
export function NextItemFooter({ itemType, note, nextItemId, children }) {
  const { fromQueue } = useRoute().params;
  const { openNextItem } = useReviewNavigation(itemType);

  return (
    <Footer note={note}>
      {children}
      {fromQueue && (
        <Button
          label={nextItemId ? "Next in queue" : "Back to the queue"}
          onPress={() => openNextItem(nextItemId)}
        />
      )}
    </Footer>
  );
}
