import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../../context/ConfirmContext";
import { useScreeningProfile } from "../../hooks/useScreening";
import { useChangeConsent } from "../../hooks/useViewingMutations";
import { describeConsent } from "../../utils/viewingLabels";
import { Notice } from "../shared/Notice";

/** The seeker's next step after the provider has asked for a background check, if any is left. */
export function CheckRequestNotice({ viewing }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const consentChange = useChangeConsent(viewing);
  const checkStatus = useScreeningProfile().data?.checkStatus;
  const providerName = viewing.provider.firstName;

  async function confirmSharing() {
    const isConfirmed = await confirm({
      title: "Share your screening profile?",
      message: describeConsent(providerName, viewing.shareScreening),
      confirmLabel: "Share profile",
    });
    if (isConfirmed) consentChange.mutate(true);
  }

  if (checkStatus === undefined) return null;
  if (checkStatus === "not_started" || checkStatus === "failed") {
    return (
      <Notice
        tone="primary"
        icon="shield"
        message={`${providerName} asked for a background check.`}
        actionLabel="Start"
        onAction={() => navigation.navigate("BackgroundCheck")}
      />
    );
  }
  if (viewing.shareScreening) return null;
  return (
    <Notice
      tone="primary"
      icon="shield"
      message={`${providerName} asked for a check, but can't see yours until you share your profile.`}
      actionLabel="Share"
      onAction={confirmSharing}
    />
  );
}
