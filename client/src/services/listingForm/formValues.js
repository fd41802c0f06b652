/**
 * The editor's values use the API's field names, except for three: `size` is in the user's units,
 * `pin` holds the point with the postal code for which it was set, and `photos` holds photo objects.
 */

/** @param {object | null} listing Null for a new listing. */
export function toFormValues(listing, { convertFromSqm }) {
  const { lat = null, lng, ...fields } = listing ?? {};
  return {
    type: fields.type ?? null,
    title: fields.title ?? "",
    description: fields.description ?? "",
    size: convertFromSqm(fields.sizeSqm ?? null),
    capacity: fields.capacity ?? null,
    address: fields.address ?? "",
    postalCode: fields.postalCode ?? "",
    district: fields.district ?? "",
    pin: lat === null ? null : { lat, lng, postalCode: fields.postalCode ?? "" },
    externalId: fields.externalId ?? "",
    price: fields.price ?? null,
    pricePeriod: fields.pricePeriod ?? "month",
    deposit: fields.deposit ?? null,
    minimumTermMonths: fields.minimumTermMonths ?? null,
    availableFrom: fields.availableFrom ?? null,
    furnished: fields.furnished ?? false,
    amenities: fields.amenities ?? [],
    photos: fields.photos ?? [],
  };
}

export function findChangedValues(savedValues, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[name]),
    ),
  );
}

/** Returns null once the postal code is another one. Adding a ZIP+4 suffix keeps the pin. */
export function getChosenPin({ pin, postalCode }) {
  return pin && postalCode.trim().startsWith(pin.postalCode) ? pin : null;
}

/**
 * Builds the request body from changed values only. An untouched size would otherwise change
 * through the rounding of its unit conversion.
 */
export function toListingInput(savedValues, values, { convertToSqm }) {
  const changes = findChangedValues(savedValues, values);
  const { size, pin, photos, ...input } = changes;
  if (size !== undefined) input.sizeSqm = convertToSqm(size);
  if (photos !== undefined) input.photoIds = photos.map((photo) => photo.id);
  if (pin !== undefined || input.postalCode !== undefined) {
    const { lat = null, lng = null } = getChosenPin(values) ?? {};
    Object.assign(input, { lat, lng });
  }
  return input;
}

/** Builds the listing that seekers would see, with the defaults that `place` supplies. */
export function toPreviewListing(values, place, { convertToSqm }) {
  const { lat = null, lng = null } = getChosenPin(values) ?? place ?? {};
  return {
    ...values,
    title: values.title.trim() || null,
    description: values.description.trim() || null,
    sizeSqm: convertToSqm(values.size),
    postalCode: place?.postalCode ?? null,
    city: place?.city ?? null,
    district: values.district.trim() || (place?.placeName ?? null),
    lat,
    lng,
    photos: values.photos.filter((photo) => photo.id),
  };
}
