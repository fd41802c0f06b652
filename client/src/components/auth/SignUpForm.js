import { useIsOnline } from "../../hooks/useIsOnline";
import { Button } from "../shared/Button";
import { ErrorNotice } from "../shared/ErrorNotice";
import { EmailField } from "./EmailField";
import { NameField } from "./NameField";
import { PasswordField } from "./PasswordField";

export function SignUpForm({ form }) {
  const isOnline = useIsOnline();

  return (
    <>
      <NameField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={form.submitError} onRetry={form.submitForm} />
      <Button
        label="Create account"
        busy={form.isPending}
        disabled={!isOnline}
        onPress={form.submitForm}
      />
    </>
  );
}
