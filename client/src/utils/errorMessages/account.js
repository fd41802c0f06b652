export const accountErrorMessages = {
  "currentPassword.password_incorrect": "That isn't your current password.",
  "phone.invalid": "Enter the full number with its area code. Start with + for another country.",
  "phone.has_extension": "Enter a direct number, without an extension.",
};
