import { useState } from "react";
import { STEPS, findInvalidStep } from "../services/listingForm/formSteps";
import { useAndroidBack } from "./useAndroidBack";

/**
 * The editor's position, as a stack of visited steps that Back and Android's back button pop.
 *
 * @param {string[]} initialHistory
 * @param {Record<string, string>} submitErrors What keeps the listing from being submitted.
 */
export function useEditorSteps(initialHistory, submitErrors) {
  const [history, setHistory] = useState(initialHistory);
  const step = history.at(-1);
  const canGoBack = history.length > 1;
  const laterSteps = STEPS.slice(STEPS.indexOf(step) + 1);

  // A step that was opened from the review leads back to it, past the steps that are complete.
  const nextStep = history.includes("review")
    ? (findInvalidStep(submitErrors, laterSteps) ?? "review")
    : laterSteps[0];

  function openStep(targetStep) {
    setHistory((current) => {
      if (targetStep === current.at(-1)) return current;
      const reviewIndex = current.indexOf("review");
      const returnsToReview = targetStep === "review" && reviewIndex !== -1;
      return returnsToReview ? current.slice(0, reviewIndex + 1) : [...current, targetStep];
    });
  }

  function openPreviousStep() {
    setHistory(history.slice(0, -1));
  }

  useAndroidBack(canGoBack, openPreviousStep);

  return { history, step, nextStep, canGoBack, openStep, openPreviousStep };
}
