import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { REPORT_REASONS, REPORT_TARGETS } from "../../utils/reportLabels";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import { ListingRow } from "../shared/ListingRow";
import { ScreenScrollView } from "../shared/ScreenScrollView";
import { AccountCard } from "./AccountCard";
import { HistoryCard } from "./HistoryCard";
import { NextItemFooter } from "./NextItemFooter";
import { ReportedMessagesCard } from "./ReportedMessagesCard";
import { ReportFooter } from "./ReportFooter";
import { ReviewScreen } from "./ReviewScreen";
import { useReviewNavigation } from "./useReviewNavigation";

const STATUS_BADGES = {
  open: { label: "Open", tone: "warning" },
  upheld: { label: "Upheld", tone: "error" },
  dismissed: { label: "Dismissed", tone: "neutral" },
};

export function ReportReviewScreen({ route }) {
  return (
    <ReviewScreen title="Review report" itemType="report" id={route.params.reportId}>
      {(review) => <ReportReview review={review} />}
    </ReviewScreen>
  );
}

function ReportReview({ review }) {
  const { report, reporterName, listing, account, history, queue, allowedActions } = review;
  const { openReview } = useReviewNavigation("listing");

  return (
    <>
      <ScreenScrollView>
        <ReportCard report={report} reporterName={reporterName} />
        {listing && (
          <Card onPress={() => openReview(listing.id)}>
            <ListingRow
              listing={listing}
              trailing={<Icon name="chevron-right" color={colors.placeholder} />}
            />
          </Card>
        )}
        {report.targetType === "message" && <ReportedMessagesCard review={review} />}
        <AccountCard account={account} roleLabel="Reported" />
        <HistoryCard history={history} />
      </ScreenScrollView>
      {allowedActions.includes("resolve") ? (
        <ReportFooter review={review} />
      ) : (
        <NextItemFooter
          itemType="report"
          note="This report is closed."
          nextItemId={queue.nextItemId}
        />
      )}
    </>
  );
}

function ReportCard({ report, reporterName }) {
  const badge = STATUS_BADGES[report.status];

  return (
    <Card tone={badge.tone}>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {REPORT_REASONS[report.reason].label}
          </AppText>
          <Badge {...badge} />
        </View>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {reporterName} reported this {REPORT_TARGETS[report.targetType].noun} ·{" "}
          {formatRelativeTime(report.createdAt)}
        </AppText>
      </View>
      {report.details && <AppText selectable>“{report.details}”</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  title: { flex: 1 },
});
