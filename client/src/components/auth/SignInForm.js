import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useCodeRequest } from "../../hooks/useSignIn";
import { spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { ErrorNotice } from "../shared/ErrorNotice";
import { TextButton } from "../shared/TextButton";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

export function SignInForm({ form }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const codeRequest = useCodeRequest();
  const pendingRouteName = codeRequest.isPending ? codeRequest.variables.nextRouteName : null;

  async function sendCode(nextRouteName) {
    // Unlike trigger alone, this hides the password error of an earlier submit.
    form.clearErrors();
    if (!(await form.trigger("email", { shouldFocus: true }))) return;
    const email = form.getValues("email").trim();
    codeRequest.mutate(
      { email, nextRouteName },
      { onSuccess: () => navigation.navigate(nextRouteName, { email }) },
    );
  }

  function submitPassword() {
    codeRequest.reset();
    form.submitForm();
  }

  return (
    <>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <View style={styles.password}>
        <View style={styles.passwordLabelRow}>
          <AppText variant="label">Password</AppText>
          <TextButton
            label={pendingRouteName === "PasswordReset" ? "Sending a code…" : "Forgot password?"}
            disabled={!isOnline || codeRequest.isPending}
            onPress={() => sendCode("PasswordReset")}
          />
        </View>
        <PasswordField
          control={form.control}
          name="password"
          accessibilityLabel="Password"
          onSubmitEditing={submitPassword}
        />
      </View>
      {codeRequest.isError ? (
        <ErrorNotice
          error={codeRequest.error}
          onRetry={() => sendCode(codeRequest.variables.nextRouteName)}
        />
      ) : (
        <ErrorNotice error={form.submitError} onRetry={submitPassword} />
      )}
      <View style={styles.buttons}>
        <Button
          label="Sign in"
          busy={form.isPending}
          disabled={!isOnline}
          onPress={submitPassword}
        />
        <Button
          variant="secondary"
          icon="mail"
          label="Email me a code"
          busy={pendingRouteName === "CodeSignIn"}
          disabled={!isOnline || pendingRouteName === "PasswordReset"}
          onPress={() => sendCode("CodeSignIn")}
        />
      </View>
    </>
  );
}

// The negative margins keep a label's usual spacing around the 44-point link.
const styles = StyleSheet.create({
  password: { marginTop: -spacing.md },
  passwordLabelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: -6,
  },
  buttons: { gap: spacing.md },
});
