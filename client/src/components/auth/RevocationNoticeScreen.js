import { useCompleteSignIn } from "../../hooks/useSignIn";
import { Button } from "../shared/Button";
import { FormScreen } from "../shared/FormScreen";
import { Notice } from "../shared/Notice";
import { ScreenHeader } from "../shared/ScreenHeader";
import { RevocationIntro } from "./RevocationIntro";

/** Explains a revocation after a password reset, which has already set the new password. */
export function RevocationNoticeScreen({ session }) {
  const completeSignIn = useCompleteSignIn();

  return (
    <FormScreen
      header={<ScreenHeader title="Email confirmed" />}
      footer={<Button label="Continue" onPress={() => completeSignIn(session)} />}
    >
      <RevocationIntro />
      <Notice tone="success" icon="check-circle" message="Your new password is saved." />
    </FormScreen>
  );
}
