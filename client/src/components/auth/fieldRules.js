import { LIMITS } from "../../services/api/constants";
import { createTextRules } from "../../utils/formRules";

const { DisplayName, EmailAddress, NewPassword, OneTimeCode } = LIMITS;
const EMAIL_PATTERN = new RegExp(EmailAddress.pattern);

function validateEmail(email) {
  if (email.trim() === "") return "Enter your email.";
  return EMAIL_PATTERN.test(email) || "Enter an email like name@company.com.";
}

// Unlike other text, a password is not trimmed. The server checks its maximum, which is in bytes.
function validateNewPassword(password) {
  const { minLength } = NewPassword;
  return Array.from(password).length >= minLength || `Use at least ${minLength} characters.`;
}

function validateCode(code) {
  const { minLength } = OneTimeCode;
  return code.length === minLength || `Enter all ${minLength} digits.`;
}

export const NAME_RULES = createTextRules({ ...DisplayName, required: "Enter your name." });
export const EMAIL_RULES = { validate: validateEmail };
export const PASSWORD_RULES = { validate: (password) => password !== "" || "Enter your password." };
export const NEW_PASSWORD_RULES = { validate: validateNewPassword };
export const CODE_RULES = { validate: validateCode };
