import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useFormatters } from "../context/FormattersContext";
import { findInvalidFieldNames, findInvalidStep } from "../services/listingForm/formSteps";
import { findFormErrors, toFormErrors } from "../services/listingForm/formValidation";
import { useEditorSteps } from "./useEditorSteps";
import { usePhotoUploads } from "./usePhotoUploads";
import { usePostalPlace } from "./usePostalPlace";

/**
 * The editor's input across its steps: values, photos, validation and position.
 *
 * @param {object} options
 * @param {object} options.initialValues
 * @param {string[]} options.initialStepHistory
 * @param {(values: object) => Promise<{id: string}>} options.ensureListing Called before an upload.
 */
export function useListingForm({ initialValues, initialStepHistory, ensureListing }) {
  const formatters = useFormatters();
  const { photos: initialPhotos, ...defaultValues } = initialValues;
  const { control, clearErrors, setError, setFocus, subscribe } = useForm({ defaultValues });
  const fieldValues = useWatch({ control });
  const getListingId = async () => (await ensureListing(fieldValues)).id;
  const photoUploads = usePhotoUploads(initialPhotos, getListingId);
  const place = usePostalPlace(fieldValues.postalCode);
  const values = { ...fieldValues, photos: photoUploads.photos };

  function findErrors({ isDraft }) {
    const fields = {
      ...(place === null && { postalCode: "unknown_postal_code" }),
      ...(photoUploads.hasFailedUpload && { photos: "upload_failed" }),
    };
    return { ...toFormErrors({ fields }), ...findFormErrors(values, { isDraft, formatters }) };
  }

  const submitErrors = findErrors({ isDraft: false });
  const steps = useEditorSteps(initialStepHistory, submitErrors);
  const [focusRequest, setFocusRequest] = useState(null);

  /** Opens the first step that has an error, and shows its errors. Returns whether one had any. */
  function showErrors(errors, candidateSteps) {
    const invalidStep = findInvalidStep(errors, candidateSteps);
    if (!invalidStep) return false;
    const fieldNames = findInvalidFieldNames(invalidStep, errors);
    for (const name of fieldNames) setError(name, { message: errors[name] });
    steps.openStep(invalidStep);
    setFocusRequest({ name: fieldNames[0] });
    return true;
  }

  function openNextStep() {
    if (!showErrors(submitErrors, [steps.step])) steps.openStep(steps.nextStep);
  }

  // The field can be focused only after its step has mounted.
  useEffect(() => {
    if (focusRequest) setFocus(focusRequest.name);
  }, [focusRequest, setFocus]);

  useEffect(() => {
    const clearEditedFieldError = ({ name, type }) => type === "change" && clearErrors(name);
    return subscribe({ formState: { values: true }, callback: clearEditedFieldError });
  }, [subscribe, clearErrors]);

  useEffect(() => {
    clearErrors("photos");
  }, [clearErrors, values.photos.length, photoUploads.hasFailedUpload]);

  return {
    control,
    values,
    place,
    photoUploads,
    steps,
    submitErrors,
    findErrors,
    showErrors,
    openNextStep,
  };
}
