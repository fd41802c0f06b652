export const chatErrorMessages = {
  recipient_deleted: "This person deleted their account, so you can't reply.",
  recipient_suspended: "This person can't receive messages right now.",
};
