import { FormField } from "../shared/FormField";
import { NAME_RULES } from "./fieldRules";

export function NameField(fieldProps) {
  return (
    <FormField
      name="displayName"
      label="Name"
      rules={NAME_RULES}
      placeholder="First and last name"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
