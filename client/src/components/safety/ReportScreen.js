import { useState } from "react";
import { useAuth } from "../../context/AuthContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors } from "../../theme/theme";
import { REPORT_TARGETS } from "../../utils/reportLabels";
import { EmptyState } from "../shared/EmptyState";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { ReportForm } from "./ReportForm";

export function ReportScreen({ navigation, route }) {
  const { targetType, targetId } = route.params;
  const { isSignedIn } = useAuth();
  const [isSent, setIsSent] = useState(false);
  useAnnouncement(isSent ? "Report sent" : null);

  function renderContent() {
    if (!isSignedIn) {
      return (
        <SignedOutState
          icon="flag"
          title="Tell us what's wrong"
          message="Sign in to send a report to our moderators."
        />
      );
    }
    if (isSent) {
      return (
        <EmptyState
          icon="check"
          tone="success"
          title="Report sent"
          message="Thank you. A moderator will look into it and act if it breaks our rules."
          actionLabel="Done"
          onAction={navigation.goBack}
        />
      );
    }
    return (
      <ReportForm targetType={targetType} targetId={targetId} onSent={() => setIsSent(true)} />
    );
  }

  return (
    <Screen backgroundColor={colors.card}>
      <ScreenHeader variant="close" title={`Report this ${REPORT_TARGETS[targetType].noun}`} />
      {renderContent()}
    </Screen>
  );
}
