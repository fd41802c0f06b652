import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { spacing } from "../../theme/theme";
import { countFlags, describeRisks } from "../../utils/moderation/describeRisks";
import { FindingRow } from "./FindingRow";
import { PhotoMatchList } from "./PhotoMatchList";
import { RejectionList } from "./RejectionList";
import { SectionCard } from "./SectionCard";

export function RiskCard({ listing, indicators }) {
  const risks = describeRisks(indicators, listing, useFormatters());
  const evidenceByName = {
    photos: <PhotoMatchList matches={indicators.photos.matches} listing={listing} />,
    rejections: (
      <RejectionList rejections={indicators.rejections.latestRejections} listing={listing} />
    ),
  };

  return (
    <SectionCard title={countFlags(indicators) > 0 ? "Check these" : "Nothing unusual found"}>
      {risks.map(({ name, ...finding }) => (
        <View key={name} style={styles.risk}>
          <FindingRow {...finding} />
          {evidenceByName[name]}
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  risk: { gap: spacing.sm },
});
