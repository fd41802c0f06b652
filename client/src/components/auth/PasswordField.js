import { useState } from "react";
import { LIMITS } from "../../services/api/constants";
import { colors } from "../../theme/theme";
import { FormField } from "../shared/FormField";
import { IconButton } from "../shared/IconButton";
import { TextField } from "../shared/TextField";
import { NEW_PASSWORD_RULES, PASSWORD_RULES } from "./fieldRules";

const CURRENT_PASSWORD_PROPS = { rules: PASSWORD_RULES, autoComplete: "current-password" };
const NEW_PASSWORD_PROPS = {
  rules: NEW_PASSWORD_RULES,
  autoComplete: "new-password",
  hint: `At least ${LIMITS.NewPassword.minLength} characters.`,
};

/** A form's masked input. `isNew` selects the rules and autofill for choosing a password. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const purposeProps = isNew ? NEW_PASSWORD_PROPS : CURRENT_PASSWORD_PROPS;
  return <FormField component={PasswordInput} {...purposeProps} {...fieldProps} />;
}

function PasswordInput(inputProps) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? "eye-off" : "eye"}
          label={isVisible ? "Hide password" : "Show password"}
          color={colors.textSecondary}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...inputProps}
    />
  );
}
