import { StepIntro } from "./StepIntro";

export function RevocationIntro() {
  return (
    <StepIntro icon="shield" title="We secured your account">
      This email was never confirmed, so someone else could have signed up with it. To be safe, we
      signed out other devices, removed the old password and phone number, and erased any screening
      profile and check documents.
    </StepIntro>
  );
}
