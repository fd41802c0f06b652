import { StepIntro } from "./StepIntro";

export function RevocationIntro() {
  return (
    <StepIntro icon="shield" title="We secured your account">
      This email was never confirmed, so someone else could have signed up with it. To be safe, we
      removed the old password, signed out other devices, and erased any screening profile and check
      documents.
    </StepIntro>
  );
}
