import { useNavigation, useRoute } from "@react-navigation/native";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";

const REVIEW_ROUTES = {
  listing: { name: "ListingReview", idParam: "listingId" },
  check: { name: "CheckReview", idParam: "checkId" },
  report: { name: "ReportReview", idParam: "reportId" },
  user: { name: "AccountReview", idParam: "userId" },
};

/** Navigation between the reviews of one `itemType`. */
export function useReviewNavigation(itemType) {
  const navigation = useNavigation();
  const route = useRoute();
  const { playHaptic } = useDevice();
  const showSnackbar = useSnackbar();
  const { name, idParam } = REVIEW_ROUTES[itemType];

  function openReview(id, params) {
    navigation.push(name, { [idParam]: id, ...params });
  }

  function openNextItem(nextItemId) {
    if (nextItemId) navigation.replace(name, { [idParam]: nextItemId, fromQueue: true });
    else navigation.goBack();
  }

  // A review that was opened as evidence for another one stays open after a decision.
  function finishDecision(message, nextItemId) {
    playHaptic("success");
    showSnackbar(message);
    if (route.params.fromQueue) openNextItem(nextItemId);
  }

  return { openReview, openNextItem, finishDecision };
}
