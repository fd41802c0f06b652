export const LISTING_TYPE_LABELS = {
  private_office: "Private office",
  team_office: "Team office",
  desk: "Desk",
  desk_sublet: "Desk sublet",
  coworking: "Co-working",
  studio: "Studio",
  other: "Other",
};

export const PRICE_PERIOD_LABELS = { hour: "Hour", day: "Day", month: "Month" };

/** In display order: the amenities that decide most searches come first. */
export const AMENITIES = {
  pet_friendly: { label: "Pet friendly", icon: "smile" },
  wifi: { label: "Wi-Fi", icon: "wifi" },
  kitchen: { label: "Kitchen", icon: "home" },
  access_24_7: { label: "24/7 access", icon: "clock" },
  meeting_rooms: { label: "Meeting rooms", icon: "users" },
  phone_booths: { label: "Phone booths", icon: "phone" },
  coffee: { label: "Coffee", icon: "coffee" },
  natural_light: { label: "Natural light", icon: "sun" },
  air_conditioning: { label: "Air conditioning", icon: "wind" },
  wheelchair_accessible: { label: "Wheelchair accessible", icon: "user-check" },
  parking: { label: "Parking", icon: "truck" },
  bike_storage: { label: "Bike storage", icon: "lock" },
  showers: { label: "Showers", icon: "droplet" },
  printing: { label: "Printing", icon: "printer" },
  reception: { label: "Reception", icon: "bell" },
  mail_handling: { label: "Mail handling", icon: "mail" },
  outdoor_space: { label: "Outdoor space", icon: "umbrella" },
  cleaning: { label: "Cleaning", icon: "star" },
};

/** Labels for a listing reference's `availability`; an available listing needs none. */
export const AVAILABILITY_LABELS = {
  updating: "Being updated",
  unavailable: "No longer available",
};

/** Converts `{value: label}` to the `options` of a select, chip group or segmented control. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export const LISTING_TYPE_OPTIONS = createOptions(LISTING_TYPE_LABELS);
export const PRICE_PERIOD_OPTIONS = createOptions(PRICE_PERIOD_LABELS);
export const AMENITY_OPTIONS = Object.entries(AMENITIES).map(([value, amenity]) => ({
  value,
  ...amenity,
}));
