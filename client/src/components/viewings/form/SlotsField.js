import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useDevice } from "../../../context/DeviceContext";
import { useOverlappingSlots } from "../../../hooks/useViewings";
import { LIMITS } from "../../../services/api/constants";
import { colors, spacing } from "../../../theme/theme";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../utils/dates";
import { findNextMorning, formatSlot } from "../../../utils/slotFormat";
import { describeTimeZone } from "../../../utils/viewingLabels";
import { AppText } from "../../shared/AppText";
import { Button } from "../../shared/Button";
import { Field } from "../../shared/Field";
import { TextButton } from "../../shared/TextButton";
import { SlotRow } from "./SlotRow";

const { maxItems, minNoticeHours, maxAdvanceDays, durationMinutes } = LIMITS.ViewingSlots;
const RANGE_TEXT = `Times can be from ${minNoticeHours} hours to ${maxAdvanceDays} days ahead.`;
// Keeps the picker's earliest time valid while the user completes the form.
const FORM_COMPLETION_MARGIN_MS = 15 * MINUTE_MS;

/** The picker's range and initial value. `editedSlot` is null for a new slot. */
function buildPickerProps({ slots, editedSlot, timeZone }) {
  const minimumTime = Date.now() + minNoticeHours * HOUR_MS + FORM_COMPLETION_MARGIN_MS;
  const maximumTime = Date.now() + maxAdvanceDays * DAY_MS;
  const initialDate = editedSlot
    ? new Date(editedSlot)
    : findNextMorning(slots.at(-1) ?? minimumTime, timeZone);
  return {
    timeZone,
    value: new Date(Math.min(Math.max(initialDate, minimumTime), maximumTime)),
    minimumDate: new Date(minimumTime),
    maximumDate: new Date(maximumTime),
  };
}

/** A sorted list of distinct ISO instants, entered and shown in the listing's time zone. */
export function SlotsField({ listing, value: slots, onChange, error }) {
  const { DateTimePicker } = useDevice();
  const overlappingSlots = useOverlappingSlots(slots);
  const [picker, setPicker] = useState(null);
  const { timeZone } = listing;

  function openPicker(editedSlot) {
    Keyboard.dismiss();
    setPicker({ editedSlot, props: buildPickerProps({ slots, editedSlot, timeZone }) });
  }

  function confirmSlot(instant) {
    const otherSlots = slots.filter((slot) => slot !== picker.editedSlot);
    setPicker(null);
    onChange([...new Set([...otherSlots, instant.toISOString()])].sort());
  }

  return (
    <View style={styles.field}>
      <View>
        <AppText role="heading" variant="subheading">
          Propose up to three times
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          In {describeTimeZone(listing)}. A viewing takes {durationMinutes} minutes.
        </AppText>
      </View>
      <Field error={error && `${error} ${RANGE_TEXT}`} style={styles.slots}>
        {slots.map((slot) => (
          <SlotRow
            key={slot}
            label={formatSlot(slot, timeZone)}
            isOverlapping={overlappingSlots.includes(slot)}
            onPress={() => openPicker(slot)}
            onRemove={() => onChange(slots.filter((otherSlot) => otherSlot !== slot))}
          />
        ))}
        {slots.length === 0 && (
          <Button
            variant="secondary"
            icon="calendar"
            label="Choose a time"
            onPress={() => openPicker(null)}
          />
        )}
      </Field>
      {slots.length > 0 && slots.length < maxItems && (
        <TextButton
          icon="plus"
          label="Add another time"
          onPress={() => openPicker(null)}
          style={styles.addButton}
        />
      )}
      {picker && (
        <DateTimePicker
          {...picker.props}
          title={describeTimeZone(listing)}
          onConfirm={confirmSlot}
          onCancel={() => setPicker(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  slots: { gap: spacing.sm },
  addButton: { alignSelf: "flex-start", marginVertical: -spacing.sm },
});
