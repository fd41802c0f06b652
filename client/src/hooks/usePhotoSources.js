import { useState } from "react";
import { useDevice } from "../context/DeviceContext";
import { LIMITS } from "../services/api/constants";

const isWithinSizeLimit = (file) => file.sizeBytes <= LIMITS.UploadedFile.maxBytes;

/**
 * The ways to add photos, as menu actions, and the `error` of the latest attempt.
 *
 * @param {number} limit How many more photos fit.
 * @param {(files: import("../context/DeviceContext").LocalFile[]) => void} onFiles
 */
export function usePhotoSources(limit, onFiles) {
  const device = useDevice();
  const [error, setError] = useState(null);

  async function addPickedFiles(pickFiles) {
    setError(null);
    try {
      const files = await pickFiles();
      onFiles(files.filter(isWithinSizeLimit).slice(0, limit));
      if (!files.every(isWithinSizeLimit)) setError({ code: "photo_too_large" });
    } catch (pickerError) {
      setError(pickerError);
    }
  }

  const sources = [
    { label: "Choose from library", icon: "image", pickFiles: () => device.pickPhotos({ limit }) },
    { label: "Take a photo", icon: "camera", pickFiles: device.takePhoto },
    { label: "Choose and crop", icon: "crop", pickFiles: device.pickAndCropPhoto },
  ];
  const actions = sources.map(({ pickFiles, ...action }) => ({
    ...action,
    onPress: () => addPickedFiles(pickFiles),
  }));
  return { actions, error };
}
