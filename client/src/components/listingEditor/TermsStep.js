import { useFormatters } from "../../context/FormattersContext";
import { addPriceBasis } from "../../services/listingPricing";
import { getCalendarDate } from "../../utils/dates";
import { AMENITY_OPTIONS, PRICE_PERIOD_OPTIONS } from "../../utils/listingLabels";
import { ChipGroup } from "../shared/ChipGroup";
import { DateField } from "../shared/DateField";
import { Divider } from "../shared/Divider";
import { Field } from "../shared/Field";
import { FormField } from "../shared/FormField";
import { NumberField } from "../shared/NumberField";
import { SelectField } from "../shared/SelectField";
import { SwitchRow } from "../shared/SwitchRow";
import { FieldRow } from "./FieldRow";

function describePriceBasis(values, formatPrice) {
  const { priceBasis, pricePerPerson, capacity } = addPriceBasis(values);
  if (priceBasis === "per_person") return "The price is per person.";
  if (!(pricePerPerson > 0 && capacity > 1)) return "The price is for the whole space.";
  return `For the whole space: ${formatPrice(pricePerPerson)} per person.`;
}

export function TermsStep({ form: { control, values } }) {
  const { currencySymbol, formatPrice } = useFormatters();

  return (
    <>
      <Field hint={describePriceBasis(values, formatPrice)}>
        <FieldRow>
          <FormField
            control={control}
            name="price"
            component={NumberField}
            label="Price"
            prefix={currencySymbol}
          />
          <FormField
            control={control}
            name="pricePeriod"
            component={SelectField}
            label="Per"
            options={PRICE_PERIOD_OPTIONS}
          />
        </FieldRow>
      </Field>
      <FieldRow>
        <FormField
          control={control}
          name="deposit"
          component={NumberField}
          label="Deposit"
          placeholder="Optional"
          prefix={currencySymbol}
        />
        <FormField
          control={control}
          name="minimumTermMonths"
          component={NumberField}
          label="Minimum term"
          placeholder="None"
          suffix="months"
          integer
        />
      </FieldRow>
      <FormField
        control={control}
        name="availableFrom"
        component={DateField}
        label="Available from"
        placeholder="Right away"
        minimumDate={getCalendarDate()}
        clearable
      />
      <Divider />
      <FormField
        control={control}
        name="furnished"
        component={SwitchRow}
        label="Furnished"
        hint="Desks and chairs are included."
      />
      <FormField
        control={control}
        name="amenities"
        component={ChipGroup}
        label="Amenities"
        options={AMENITY_OPTIONS}
        multiple
      />
    </>
  );
}
