import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAuth } from "../../context/AuthContext";
import { useProfileSetting } from "../../hooks/useAccount";
import { useIsOnline } from "../../hooks/useIsOnline";
import { ENUMS } from "../../services/api/constants";
import { spacing } from "../../theme/theme";
import { ListRow } from "../shared/ListRow";
import { OptionRow } from "../shared/OptionRow";
import { Sheet } from "../shared/Sheet";

const UNIT_LABELS = {
  metric: { short: "m², km", long: "Square meters and kilometers" },
  imperial: { short: "sq ft, mi", long: "Square feet and miles" },
};

export function UnitsRow() {
  const isOnline = useIsOnline();
  const { profile } = useAuth();
  const [currentUnits, setUnits] = useProfileSetting(profile.units, (units) => ({ units }));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectUnits(units) {
    setUnits(units);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="maximize"
        title="Units"
        value={UNIT_LABELS[currentUnits].short}
        disabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title="Units" visible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup" style={styles.options}>
          {ENUMS.Units.map((units) => (
            <OptionRow
              key={units}
              label={UNIT_LABELS[units].long}
              hint={UNIT_LABELS[units].short}
              selected={units === currentUnits}
              onPress={() => selectUnits(units)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
