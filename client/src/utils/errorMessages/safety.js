export const safetyErrorMessages = {
  own_account: "You can't report or block yourself.",
  user_blocked: "You can't contact this person.",
};
