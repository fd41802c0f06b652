import { useWatch } from "react-hook-form";
import { useDevice } from "../../../context/DeviceContext";
import { useFormatters } from "../../../context/FormattersContext";
import { useSnackbar } from "../../../context/SnackbarContext";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useMutationForm } from "../../../hooks/useMutationForm";
import { useScreenExit } from "../../../hooks/useScreenExit";
import { useUnsavedChangesPrompt } from "../../../hooks/useUnsavedChangesPrompt";
import { LIMITS } from "../../../services/api/constants";
import { createTextRules } from "../../../utils/formRules";
import { describeConsent } from "../../../utils/viewingLabels";
import { Button } from "../../shared/Button";
import { Divider } from "../../shared/Divider";
import { ErrorNotice } from "../../shared/ErrorNotice";
import { FormField } from "../../shared/FormField";
import { FormScrollView } from "../../shared/FormScrollView";
import { ListingRow } from "../../shared/ListingRow";
import { OfflineBanner } from "../../shared/OfflineBanner";
import { Stepper } from "../../shared/Stepper";
import { StickyFooter } from "../../shared/StickyFooter";
import { SwitchRow } from "../../shared/SwitchRow";
import { SlotsField } from "./SlotsField";

const { teamSize: TEAM_SIZE_LIMITS, message: MESSAGE_LIMITS } = LIMITS.ViewingRequestInput;
const SLOT_RULES = { validate: (slots) => slots.length > 0 || "Add at least one time." };
const MESSAGE_RULES = createTextRules(MESSAGE_LIMITS);

/** `creation` is the `useCreateViewing` mutation. */
export function ViewingRequestForm({ listing, screening, creation }) {
  const { closeScreen, replaceScreen } = useScreenExit();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const { playHaptic } = useDevice();
  const { formatPriceWithPeriod } = useFormatters();
  const { control, formState, submitForm, submitError } = useMutationForm(creation, {
    defaultValues: { slots: [], teamSize: screening.teamSize, message: "", shareScreening: false },
    onSuccess: handleSuccess,
  });
  const [teamSize, shareScreening] = useWatch({ control, name: ["teamSize", "shareScreening"] });
  const allowLeaving = useUnsavedChangesPrompt(formState.isDirty);
  const providerName = listing.provider.firstName;

  function handleSuccess({ viewing, isCreated }) {
    allowLeaving();
    if (isCreated) {
      playHaptic("success");
      showSnackbar(`Request sent. We'll tell you when ${providerName} replies.`);
      closeScreen();
    } else {
      showSnackbar("You already have a request for this space.");
      replaceScreen("ViewingRequest", { requestId: viewing.id });
    }
  }

  return (
    <>
      <OfflineBanner message="Offline. You can send this once you're back." />
      <FormScrollView>
        <ListingRow
          listing={{ title: listing.title, thumbnailUrl: listing.photos[0]?.thumbnailUrl }}
          subtitle={`${formatPriceWithPeriod(listing.price, listing.pricePeriod)} · ${listing.district}`}
        />
        <Divider />
        <FormField
          control={control}
          name="slots"
          rules={SLOT_RULES}
          component={SlotsField}
          listing={listing}
        />
        <Divider />
        <FormField
          control={control}
          name="teamSize"
          component={Stepper}
          label="Team size"
          hint={teamSize > listing.capacity ? `This space has room for ${listing.capacity}.` : null}
          {...TEAM_SIZE_LIMITS}
        />
        <FormField
          control={control}
          name="message"
          rules={MESSAGE_RULES}
          label="Message"
          placeholder={`Tell ${providerName} what you're looking for (optional)`}
          maxLength={MESSAGE_LIMITS.maxLength}
          multiline
          showCounter
        />
        <FormField
          control={control}
          name="shareScreening"
          component={SwitchRow}
          label="Share my screening profile"
          hint={describeConsent(providerName, shareScreening)}
        />
      </FormScrollView>
      <StickyFooter>
        <ErrorNotice error={submitError} onRetry={submitForm} />
        <Button
          variant="booking"
          label="Send request"
          busy={creation.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      </StickyFooter>
    </>
  );
}
