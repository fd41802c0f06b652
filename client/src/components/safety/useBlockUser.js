import { useConfirm } from "../../context/ConfirmContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useSetBlocked } from "../../hooks/useSafety";
import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";

/**
 * Returns `confirmBlock` and `confirmUnblock`. Each takes `{id, name}`, asks for confirmation,
 * sends the request and shows its result.
 */
export function useBlockUser() {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { mutateAsync: setBlocked } = useSetBlocked();

  async function confirmChange({ id, name }, isBlocked, dialog) {
    if (!(await confirm(dialog))) return;
    try {
      await setBlocked({ userId: id, isBlocked });
      showSnackbar(`${name} is ${isBlocked ? "blocked" : "unblocked"}`);
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  return {
    confirmBlock: (user) =>
      confirmChange(user, true, {
        title: `Block ${user.name}?`,
        message:
          "You won't be able to message each other or request viewings. " +
          "Open viewings between you are cancelled, accepted ones too.",
        confirmLabel: "Block",
        destructive: true,
      }),
    confirmUnblock: (user) =>
      confirmChange(user, false, {
        title: `Unblock ${user.name}?`,
        message: `${user.name} will be able to message you and request viewings again.`,
        confirmLabel: "Unblock",
      }),
  };
}
