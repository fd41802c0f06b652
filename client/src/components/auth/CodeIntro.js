import { LIMITS } from "../../services/api/constants";
import { AppText } from "../shared/AppText";
import { StepIntro } from "./StepIntro";

export function CodeIntro({ email }) {
  return (
    <StepIntro icon="mail" title="Check your email">
      Enter the {LIMITS.OneTimeCode.maxLength}-digit code we sent to{" "}
      <AppText variant="subheading">{email}</AppText>.
    </StepIntro>
  );
}
