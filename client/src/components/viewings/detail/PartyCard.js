import { View } from "react-native";
import { useDialer } from "../../../hooks/useDialer";
import { getOtherParty } from "../../../utils/viewingLabels";
import { isViewingOpen } from "../../../utils/viewingTiming";
import { AppText } from "../../shared/AppText";
import { Button } from "../../shared/Button";
import { ButtonRow } from "../../shared/ButtonRow";
import { Card } from "../../shared/Card";
import { PartyRow } from "../PartyRow";
import { RequestMessage } from "../RequestMessage";
import { ScreeningPanel } from "../ScreeningPanel";
import { ViewingChatButton } from "../ViewingChatButton";

/** The other party, what the seeker wrote, and the ways to get in touch. */
export function PartyCard({ viewing }) {
  const dialNumber = useDialer();
  const { firstName, phone } = getOtherParty(viewing);
  const isProvider = viewing.role === "provider";

  return (
    <Card>
      <PartyRow
        name={firstName}
        subtitle={isProvider ? `Team of ${viewing.teamSize}` : "Provider"}
      />
      {isProvider ? (
        <RequestMessage viewing={viewing} />
      ) : (
        <View>
          <AppText variant="label">Your request, for a team of {viewing.teamSize}</AppText>
          <RequestMessage viewing={viewing} />
        </View>
      )}
      {isProvider && isViewingOpen(viewing) && <ScreeningPanel viewing={viewing} />}
      {viewing.allowedActions.includes("chat") && (
        <ButtonRow>
          <ViewingChatButton viewing={viewing} label="Open chat" icon="message-circle" />
          {phone ? (
            <Button
              variant="secondary"
              compact
              icon="phone"
              label="Call"
              onPress={() => dialNumber(phone)}
            />
          ) : null}
        </ButtonRow>
      )}
    </Card>
  );
}
