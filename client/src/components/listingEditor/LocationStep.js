import { useController } from "react-hook-form";
import { useMarket } from "../../context/FormattersContext";
import { LIMITS } from "../../services/api/constants";
import { getChosenPin } from "../../services/listingForm/formValues";
import { FormField } from "../shared/FormField";
import { PinField } from "./PinField";

const FIELD_LIMITS = LIMITS.ListingInput;

export function LocationStep({ form: { control, values, place } }) {
  const usesZipCodes = useMarket().countryCode === "US";
  const { field: pinField } = useController({ control, name: "pin" });
  const point = getChosenPin(values) ?? place;

  function movePin({ lat, lng }) {
    pinField.onChange({ lat, lng, postalCode: values.postalCode.trim() });
  }

  return (
    <>
      <FormField
        control={control}
        name="address"
        label="Street address"
        placeholder="Street, number and floor"
        autoComplete="street-address"
        autoCapitalize="words"
        maxLength={FIELD_LIMITS.address.maxLength}
      />
      <FormField
        control={control}
        name="postalCode"
        label={usesZipCodes ? "ZIP code" : "Postal code"}
        hint={place?.city ?? "Sets the city, and places the pin on the map."}
        inputMode={usesZipCodes ? "numeric" : "text"}
        returnKeyType="done"
        autoComplete="postal-code"
        autoCapitalize="characters"
        maxLength={FIELD_LIMITS.postalCode.maxLength}
      />
      {point && <PinField point={point} place={place} onChange={movePin} />}
      <FormField
        control={control}
        name="district"
        label="District (optional)"
        placeholder={place?.placeName ?? "Neighborhood"}
        autoCapitalize="words"
        maxLength={FIELD_LIMITS.district.maxLength}
      />
      <FormField
        control={control}
        name="externalId"
        label="Unit code (optional)"
        placeholder="4B"
        hint="Your own reference. It isn't shown on the listing."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={FIELD_LIMITS.externalId.maxLength}
      />
    </>
  );
}
