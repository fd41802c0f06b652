import { LIMITS } from "../../services/api/constants";
import { AppText } from "../shared/AppText";
import { StepIntro } from "./StepIntro";

const { maxLength, lifetimeMinutes } = LIMITS.OneTimeCode;

export function CodeIntro({ email }) {
  return (
    <StepIntro icon="mail" title="Check your email">
      We sent a {maxLength}-digit code to <AppText variant="subheading">{email}</AppText>. It works
      for {lifetimeMinutes} minutes.
    </StepIntro>
  );
}
