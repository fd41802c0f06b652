import { useEffect, useRef, useState } from "react";
import { useFormatters } from "../../context/FormattersContext";
import { LISTING_STATUSES } from "../../utils/ownListings";
import { Chip } from "../shared/Chip";
import { ChipRow } from "../shared/ChipRow";

const PRECEDING_CHIP_WIDTH = 120;

/** "All", then a chip for each status that has listings or is chosen. `counts` may be loading. */
export function StatusFilter({ status, counts, onChange }) {
  const { formatNumber } = useFormatters();
  const rowRef = useRef(null);
  const [offsetsByStatus, setOffsetsByStatus] = useState({});
  const selectedOffset = status ? offsetsByStatus[status] : 0;
  const totalCount = counts && Object.values(counts).reduce((sum, count) => sum + count, 0);
  const statusOptions = Object.entries(LISTING_STATUSES)
    .map(([value, { label }]) => ({ value, label, count: counts?.[value] }))
    .filter(({ value, count }) => count > 0 || value === status);
  const options = [{ value: undefined, label: "All", count: totalCount }, ...statusOptions];

  // Another screen can choose a status whose chip lies beyond the edge of the row.
  useEffect(() => {
    if (selectedOffset === undefined) return;
    rowRef.current.scrollTo({ x: Math.max(0, selectedOffset - PRECEDING_CHIP_WIDTH) });
  }, [selectedOffset]);

  function recordOffset(value, { x }) {
    if (value) setOffsetsByStatus((current) => ({ ...current, [value]: x }));
  }

  return (
    <ChipRow ref={rowRef} role="radiogroup" aria-label="Status">
      {options.map(({ value, label, count }) => (
        <Chip
          key={label}
          role="radio"
          label={count === undefined ? label : `${label} ${formatNumber(count)}`}
          selected={value === status}
          onPress={() => onChange(value)}
          onLayout={(event) => recordOffset(value, event.nativeEvent.layout)}
        />
      ))}
    </ChipRow>
  );
}
