// The wording of each decision that needs a reason. A preset adds its `text` to that reason.

export const LISTING_REJECTION_FORM = {
  title: "Reject listing",
  message: "The provider sees your reason, and can fix the listing and resubmit it.",
  submitLabel: "Reject listing",
  presets: [
    { label: "Unclear photos", text: "The photos don't show the space clearly. Add better ones." },
    { label: "Copied photos", text: "A photo belongs to another listing. Use your own photos." },
    { label: "Price", text: "The price doesn't look right. Check the amount and the period." },
    { label: "Pin", text: "The pin is not at this address. Move it to the building." },
    { label: "Contact details", text: "Remove phone numbers, email addresses and links." },
    { label: "Not a workspace", text: "Floorlark lists only commercial workspace." },
  ],
};

export const CHECK_FAILURE_FORM = {
  title: "Fail check",
  message: "Only the member sees your reason, and they can send another document.",
  submitLabel: "Fail check",
  presets: [
    { label: "Unreadable", text: "We couldn't read the document. Send a sharper, complete copy." },
    { label: "Expired", text: "The document has expired. Send a current one." },
    { label: "Name differs", text: "The name on the document doesn't match your account." },
    { label: "Wrong document", text: "The document doesn't identify you or your business." },
  ],
};

export const TAKEDOWN_FORM = {
  title: "Take down listing",
  message:
    "It leaves Browse now, and its open viewings are cancelled, accepted ones too. " +
    "The provider sees your reason.",
  submitLabel: "Take down",
  presets: [
    { label: "Scam", text: "This listing appears to be fraudulent." },
    { label: "Not available", text: "The space is no longer for rent." },
    { label: "Misleading", text: "The listing doesn't match the actual space." },
    { label: "Copied photos", text: "The photos belong to someone else." },
  ],
};

export const SUSPENSION_FORM = {
  title: "Suspend account",
  message:
    "They're signed out everywhere, their listings are hidden, and their open viewings are " +
    "cancelled. We email them your reason.",
  submitLabel: "Suspend",
  presets: [
    { label: "Scam", text: "The account was used to deceive other members." },
    { label: "Spam", text: "The account sent spam." },
    { label: "Abuse", text: "The account harassed another member." },
    { label: "False listings", text: "The account repeatedly submitted false listings." },
  ],
};

/** Adds a preset's sentence to `reason`, or removes it, and keeps the rest of the text. */
export function togglePreset(reason, { text }) {
  const parts = reason.includes(text) ? reason.split(text) : [reason, text];
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(" ");
}
