import { useFormatters } from "../../context/FormattersContext";
import { LIMITS } from "../../services/api/constants";
import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { Notice } from "../shared/Notice";

const { maxBytes, maxRows } = LIMITS.ImportUpload;

function describeFileError(error, { formatNumber }) {
  if (error.status === 413) {
    return `This file is over ${maxBytes / 2 ** 20} MB. Split it into smaller files.`;
  }
  if (error.fields?.file === "too_many_rows") {
    return `This file has over ${formatNumber(maxRows)} rows. Split it into smaller files.`;
  }
  return getErrorMessage(error);
}

/** Says why the chosen file has no preview. */
export function FileErrorNotice({ error }) {
  const formatters = useFormatters();

  return <Notice tone="error" icon="alert-circle" message={describeFileError(error, formatters)} />;
}
