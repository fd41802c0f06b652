import { useFormatters } from "../../context/FormattersContext";
import { findInvalidFieldNames } from "../../services/listingForm/formSteps";
import { LISTING_TYPE_LABELS } from "../../utils/listingLabels";
import { IconCircle } from "../shared/IconCircle";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";

/** `summarize` is called only for a step whose fields are valid. */
const SECTIONS = [
  {
    step: "space",
    title: "Space",
    summarize: ({ type, sizeSqm, capacity }, { formatSize, formatCount }) => [
      LISTING_TYPE_LABELS[type],
      formatCount(capacity, "person", "people"),
      formatSize(sizeSqm),
    ],
  },
  { step: "location", title: "Location", summarize: ({ address }) => [address] },
  {
    step: "terms",
    title: "Price and amenities",
    summarize: ({ price, pricePeriod, amenities }, { formatPriceWithPeriod, formatCount }) => [
      formatPriceWithPeriod(price, pricePeriod),
      formatCount(amenities.length, "amenity", "amenities"),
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
    const [invalidFieldName] = findInvalidFieldNames(step, submitErrors);
    const error = submitErrors[invalidFieldName];
    const subtitle = error ?? summarize(preview, formatters).join(" · ");
    const iconProps = error
      ? { icon: "alert-circle", tone: "warning" }
      : { icon: "check", tone: "success" };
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
