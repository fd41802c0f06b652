import { useState } from "react";
import { StyleSheet } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useCheckDocument } from "../../hooks/useCheckDocument";
import { colors, radius } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { DOCUMENT_TYPE_LABELS } from "../../utils/moderation/labels";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { Card } from "../shared/Card";
import { ErrorNotice } from "../shared/ErrorNotice";
import { ListingPhoto } from "../shared/ListingPhoto";
import { Notice } from "../shared/Notice";
import { FindingRow } from "./FindingRow";

/** Every access to a document is audited, so it loads only on request. */
export function CheckDocumentCard({ check }) {
  const isOnline = useIsOnline();
  const { imageSource, refreshHistory, sharing } = useCheckDocument(check);
  const [imageStatus, setImageStatus] = useState("hidden");
  const isImage = check.documentType.startsWith("image/");
  const canShowImage = isImage && imageStatus !== "shown";

  return (
    <Card>
      <FindingRow
        icon={isImage ? "image" : "file-text"}
        title={DOCUMENT_TYPE_LABELS[check.documentType]}
        detail={`Sent with consent ${formatRelativeTime(check.consentAt)}`}
      />
      {imageStatus === "shown" && (
        <ListingPhoto
          url={imageSource.uri}
          source={imageSource}
          label="The submitted document"
          contentFit="contain"
          cachePolicy="none"
          onLoad={refreshHistory}
          onError={() => setImageStatus("failed")}
          style={styles.image}
        />
      )}
      {imageStatus === "failed" && (
        <Notice tone="error" message="The document didn't load. Try again." />
      )}
      <ErrorNotice error={sharing.error} />
      <Button
        variant="secondary"
        icon={canShowImage ? "eye" : "external-link"}
        label={imageStatus === "shown" ? "Open in another app" : "Open document"}
        busy={sharing.isPending}
        disabled={!isOnline}
        onPress={() => (canShowImage ? setImageStatus("shown") : sharing.mutate())}
      />
      <AppText variant="caption" color={colors.textSecondary} align="center">
        {"Opening it is recorded in this check's history."}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, borderRadius: radius.control, backgroundColor: colors.muted },
});
