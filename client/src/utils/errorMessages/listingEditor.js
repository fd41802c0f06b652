export const listingEditorErrorMessages = {
  "postalCode.unknown_postal_code": "We can't find this postal code. Check it for typos.",
  "externalId.duplicate": "Another of your listings has this unit code.",
  "photoIds.unknown_photo": "A new photo has expired. Remove it and add it again.",
  "photos.upload_failed": "Retry or remove the photos that didn't upload.",
  "photo.photo_unreadable": "This file isn't a photo we can read.",
  "photo.photo_too_many_pixels": "This photo's resolution is too high.",
};
