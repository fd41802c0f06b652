import { useFormatters } from "../../context/FormattersContext";
import { findInvalidFieldNames } from "../../services/listingForm/formSteps";
import { addPriceBasis } from "../../services/listingPricing";
import { describePrice, describeSpace } from "../../utils/listingCardText";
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
    summarize: (listing, formatters) => [describeSpace(listing, formatters)],
  },
  {
    step: "location",
    title: "Location",
    summarize: ({ externalId, address }) => [externalId.trim(), address],
  },
  {
    step: "terms",
    title: "Price and amenities",
    summarize: ({ amenities, ...listing }, formatters) => [
      describePrice(listing, formatters),
      amenities.length > 0 && formatters.formatCount(amenities.length, "amenity", "amenities"),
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
      ? summarize(addPriceBasis(preview), formatters).filter(Boolean).join(" · ")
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
