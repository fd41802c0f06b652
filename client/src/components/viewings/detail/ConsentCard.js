import { useIsOnline } from "../../../hooks/useIsOnline";
import { useChangeConsent } from "../../../hooks/useViewingMutations";
import { describeConsent } from "../../../utils/viewingLabels";
import { Card } from "../../shared/Card";
import { SwitchRow } from "../../shared/SwitchRow";
import { CheckRequestNotice } from "../CheckRequestNotice";

export function ConsentCard({ viewing }) {
  const isOnline = useIsOnline();
  const consentChange = useChangeConsent(viewing);
  const isShared = consentChange.isPending ? consentChange.variables : viewing.shareScreening;
  const providerName = viewing.provider.firstName;

  return (
    <Card>
      <SwitchRow
        label="Share my screening profile"
        hint={describeConsent(providerName, isShared)}
        value={isShared}
        disabled={!isOnline || consentChange.isPending}
        onChange={consentChange.mutate}
      />
      {viewing.checkRequestedAt ? <CheckRequestNotice viewing={viewing} /> : null}
    </Card>
  );
}
