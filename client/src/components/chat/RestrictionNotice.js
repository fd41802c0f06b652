import { useBlockUser } from "../safety/useBlockUser";
import { Notice } from "../shared/Notice";
import { getSendFailureText } from "./sendFailureText";

/** Says why a thread's composer is disabled. */
export function RestrictionNotice({ thread }) {
  const { confirmUnblock } = useBlockUser();
  const { id, firstName: name } = thread.otherParty;

  if (thread.blockedByCaller) {
    return (
      <Notice
        icon="slash"
        message={`You blocked ${name}.`}
        actionLabel="Unblock"
        onAction={() => confirmUnblock({ id, name })}
      />
    );
  }
  return <Notice icon="info" message={getSendFailureText(thread.restriction)} />;
}
