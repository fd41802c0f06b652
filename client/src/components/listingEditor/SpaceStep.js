import { useFormatters } from "../../context/FormattersContext";
import { LIMITS } from "../../services/api/constants";
import { addPriceBasis } from "../../services/listingPricing";
import { LISTING_TYPE_OPTIONS } from "../../utils/listingLabels";
import { ChipGroup } from "../shared/ChipGroup";
import { FormField } from "../shared/FormField";
import { NumberField } from "../shared/NumberField";
import { FieldRow } from "./FieldRow";

export function SpaceStep({ form: { control, values } }) {
  const { sizeUnit } = useFormatters();
  const isPricedPerPerson = addPriceBasis(values).priceBasis === "per_person";

  return (
    <>
      <FormField
        control={control}
        name="type"
        component={ChipGroup}
        label="Space type"
        options={LISTING_TYPE_OPTIONS}
      />
      <FormField
        control={control}
        name="title"
        label="Title"
        placeholder="Bright corner office for six"
        maxLength={LIMITS.ListingInput.title.maxLength}
        showCounter
      />
      <FormField
        control={control}
        name="description"
        label="Description"
        placeholder="Layout, light, neighbors, what's included…"
        maxLength={LIMITS.ListingInput.description.maxLength}
        multiline
        showCounter
      />
      <FieldRow>
        <FormField
          control={control}
          name="size"
          component={NumberField}
          label="Size"
          suffix={sizeUnit}
        />
        <FormField
          control={control}
          name="capacity"
          component={NumberField}
          label={isPricedPerPerson ? "Seats on offer" : "Capacity"}
          suffix={isPricedPerPerson ? "seats" : "people"}
          integer
        />
      </FieldRow>
    </>
  );
}
