import { AccountReviewScreen } from "../../components/moderation/AccountReviewScreen";
import { CheckReviewScreen } from "../../components/moderation/CheckReviewScreen";
import { ListingReviewScreen } from "../../components/moderation/ListingReviewScreen";
import { ModerationQueueScreen } from "../../components/moderation/ModerationQueueScreen";
import { ReportReviewScreen } from "../../components/moderation/ReportReviewScreen";
import { SuspendedAccountsScreen } from "../../components/moderation/SuspendedAccountsScreen";

/** @type {import("../routes").Feature} */
export const moderationFeature = {
  screens: [
    { name: "ModerationQueue", component: ModerationQueueScreen, path: "moderation" },
    {
      name: "ListingReview",
      component: ListingReviewScreen,
      path: "moderation/listings/:listingId",
    },
    { name: "CheckReview", component: CheckReviewScreen, path: "moderation/checks/:checkId" },
    { name: "ReportReview", component: ReportReviewScreen, path: "moderation/reports/:reportId" },
    { name: "AccountReview", component: AccountReviewScreen, path: "moderation/users/:userId" },
    { name: "SuspendedAccounts", component: SuspendedAccountsScreen },
  ],
};
