import { FormField } from "../shared/FormField";
import { EMAIL_RULES } from "./fieldRules";

export function EmailField(fieldProps) {
  return (
    <FormField
      name="email"
      label="Email"
      rules={EMAIL_RULES}
      placeholder="name@company.com"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a password only with a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
