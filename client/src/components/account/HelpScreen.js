import { StyleSheet } from "react-native";
import { useMarket } from "../../context/FormattersContext";
import { useOpenLink } from "../../hooks/useOpenLink";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { ScreenScrollView } from "../shared/ScreenScrollView";

export function HelpScreen() {
  const { supportEmail } = useMarket();

  return (
    <Screen>
      <ScreenHeader title="Help and legal" />
      <ScreenScrollView>
        <ListGroup>
          {supportEmail && (
            <LinkRow
              icon="life-buoy"
              title="Contact support"
              subtitle={supportEmail}
              url={`mailto:${supportEmail}`}
            />
          )}
          <LinkRow icon="file-text" title="Terms" url="/terms" />
          <LinkRow icon="eye-off" title="Privacy Policy" url="/privacy" />
        </ListGroup>
        <AppText role="heading" variant="subheading" style={styles.heading}>
          Data credits
        </AppText>
        <ListGroup>
          <LinkRow
            icon="map-pin"
            title="Places and postal codes"
            subtitle="GeoNames, licensed CC BY 4.0"
            url="https://www.geonames.org/"
          />
          <LinkRow
            icon="clock"
            title="Time zone boundaries"
            subtitle="© OpenStreetMap contributors, under the Open Database License"
            url="https://www.openstreetmap.org/copyright"
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

function LinkRow({ url, ...rowProps }) {
  const openLink = useOpenLink();

  return (
    <ListRow
      role="link"
      trailing={<Icon name="external-link" size={18} color={colors.placeholder} />}
      showChevron={false}
      onPress={() => openLink(url)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
});
