import { NameSetupScreen } from "./NameSetupScreen";
import { PasswordSetupScreen } from "./PasswordSetupScreen";
import { RevocationNoticeScreen } from "./RevocationNoticeScreen";

/** The step between an accepted sign-in and the start of its `session`. */
export function AccountSetup({ session }) {
  if (!session.credentialsRevoked) return <NameSetupScreen session={session} />;
  if (session.profile.hasPassword) return <RevocationNoticeScreen session={session} />;
  return <PasswordSetupScreen session={session} />;
}
