export const authErrorMessages = {
  invalid_credentials: "That email and password don't match. Try again, or get a code by email.",
  email_taken: "There's already an account with this email.",
  account_suspended: "This account is suspended. To appeal, see Help and legal under Account.",
  mail_unavailable: "We can't send email right now. Try again in a few minutes.",
  email_already_confirmed: "Your email is already confirmed.",

  "email.undeliverable": "We couldn't deliver to this email. Check it for typos.",
  "code.code_incorrect": "That code isn't right. Check our latest email.",
  "code.code_expired": "That code has expired or was tried too often. Send a new one.",
  "password.too_long": "This password is too long. Choose a shorter one.",
  "newPassword.too_long": "This password is too long. Choose a shorter one.",
};
