import { useFormatters } from "../../context/FormattersContext";
import { LIMITS } from "../../services/api/constants";
import { getCalendarDate } from "../../utils/dates";
import { createNumberRules, createTextRules } from "../../utils/formRules";
import { DateField } from "../shared/DateField";
import { FormField } from "../shared/FormField";
import { NumberField } from "../shared/NumberField";

const FIELD_LIMITS = LIMITS.ScreeningProfileInput;

const REQUIRED_MESSAGES = {
  companyName: "Enter your company, or your own name if you work alone.",
  jobTitle: "Enter your role.",
  teamSize: "Enter the size of your team.",
  intendedUse: "Say what you'll use the space for.",
  moveInDate: "Choose a move-in date.",
  monthlyBudget: "Enter your monthly budget.",
  referencesCount: "Enter a number. 0 is fine.",
};

/** Without `isRequired`, a partly filled profile can be saved. */
export function ScreeningFields({ control, isRequired, setFocus }) {
  const { currencySymbol } = useFormatters();
  const getRuleOptions = (name) => ({
    ...FIELD_LIMITS[name],
    required: isRequired && REQUIRED_MESSAGES[name],
  });
  const getTextProps = (name) => ({
    control,
    name,
    maxLength: FIELD_LIMITS[name].maxLength,
    rules: createTextRules(getRuleOptions(name)),
  });
  const getNumberProps = (name, { integer }) => ({
    control,
    name,
    integer,
    component: NumberField,
    rules: createNumberRules({ ...getRuleOptions(name), integer }),
  });

  return (
    <>
      <FormField
        {...getTextProps("companyName")}
        label="Company name"
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("jobTitle")}
      />
      <FormField
        {...getTextProps("jobTitle")}
        label="Your role"
        placeholder="Founder, office manager…"
        autoComplete="organization-title"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("teamSize")}
      />
      <FormField
        {...getNumberProps("teamSize", { integer: true })}
        label="Team size"
        suffix="people"
      />
      <FormField
        {...getTextProps("intendedUse")}
        label="Intended use"
        placeholder="Design work and a few client meetings a week"
        multiline
        showCounter
      />
      <FormField
        control={control}
        name="moveInDate"
        rules={{ required: getRuleOptions("moveInDate").required }}
        component={DateField}
        label="Move-in date"
        minimumDate={getCalendarDate()}
      />
      <FormField
        {...getNumberProps("monthlyBudget", { integer: false })}
        label="Monthly budget"
        prefix={currencySymbol}
        suffix="/ month"
      />
      <FormField
        {...getNumberProps("referencesCount", { integer: true })}
        label="References"
        hint="How many past landlords or partners would vouch for you. 0 is fine."
      />
    </>
  );
}
