import { useFormatters } from "../../context/FormattersContext";
import { findInvalidFieldNames } from "../../services/listingForm/formSteps";
import { addPriceBasis } from "../../services/listingPricing";
import { describeSpace } from "../../utils/listingCardText";
import { FIELD_LABELS, joinLabels } from "../../utils/ownListings";
import { IconCircle } from "../shared/IconCircle";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";

const FORM_LABELS = { ...FIELD_LABELS, size: FIELD_LABELS.sizeSqm };

/** `summarize` is called only for a step whose fields are valid. */
const SECTIONS = [
  {
    step: "space",
    title: "Space",
    summarize: (listing, formatters) => [describeSpace(addPriceBasis(listing), formatters)],
  },
  {
    step: "location",
    title: "Location",
    summarize: ({ externalId, address }) => [externalId.trim(), address],
  },
  {
    step: "terms",
    title: "Price and amenities",
    summarize: ({ price, pricePeriod, amenities }, { formatPriceWithPeriod, formatCount }) => [
      formatPriceWithPeriod(price, pricePeriod),
      amenities.length > 0 && formatCount(amenities.length, "amenity", "amenities"),
    ],
  },
  {
    step: "photos",
    title: "Photos",
    summarize: ({ photos }, { formatCount }) => [formatCount(photos.length, "photo")],
  },
];

/** One row for each step, with its summary or with what it still needs. */
export function StepChecklist({ form: { submitErrors, steps }, preview }) {
  const formatters = useFormatters();

  function renderRow({ step, title, summarize }) {
    const invalidLabels = findInvalidFieldNames(step, submitErrors).map(
      (name) => FORM_LABELS[name],
    );
    const isValid = invalidLabels.length === 0;
    const subtitle = isValid
      ? summarize(preview, formatters).filter(Boolean).join(" · ")
      : `Check the ${joinLabels(invalidLabels)}.`;
    const iconProps = isValid
      ? { icon: "check", tone: "success" }
      : { icon: "alert-circle", tone: "warning" };
    return (
      <ListRow
        key={step}
        leading={<IconCircle size={32} {...iconProps} />}
        title={title}
        subtitle={subtitle}
        onPress={() => steps.openStep(step)}
      />
    );
  }

  return <ListGroup>{SECTIONS.map(renderRow)}</ListGroup>;
}
