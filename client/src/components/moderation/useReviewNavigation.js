import { useNavigation, useRoute } from "@react-navigation/native";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useScreenExit } from "../../hooks/useScreenExit";

const REVIEW_ROUTES = {
  listing: { name: "ListingReview", idParameter: "listingId" },
  check: { name: "CheckReview", idParameter: "checkId" },
  report: { name: "ReportReview", idParameter: "reportId" },
  user: { name: "AccountReview", idParameter: "userId" },
};

/** Navigation between the reviews of one `itemType`. */
export function useReviewNavigation(itemType) {
  const navigation = useNavigation();
  const { closeScreen, replaceScreen } = useScreenExit();
  const route = useRoute();
  const { playHaptic } = useDevice();
  const showSnackbar = useSnackbar();
  const { name, idParameter } = REVIEW_ROUTES[itemType];

  function openReview(id, params) {
    navigation.push(name, { [idParameter]: id, ...params });
  }

  function openNextItem(nextItemId) {
    if (nextItemId) replaceScreen(name, { [idParameter]: nextItemId, fromQueue: true });
    else closeScreen();
  }

  // A review that was opened as evidence for another one stays open after a decision.
  function finishDecision(message, nextItemId) {
    playHaptic("success");
    showSnackbar(message);
    if (route.params.fromQueue) openNextItem(nextItemId);
  }

  return { openReview, openNextItem, finishDecision };
}
