import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";
import { useDevice } from "../context/DeviceContext";
import { LIMITS } from "../services/api/constants";
import { uploadDetachedPhoto } from "../services/api/myListingsApi";
import { useIsOnline } from "./useIsOnline";

/**
 * @typedef {object} PhotoUpload
 * @property {string} key Also the upload's Idempotency-Key.
 * @property {import("../context/DeviceContext").LocalFile} [file] Absent for a saved photo.
 * @property {{id: string, url: string, thumbnailUrl: string}} [photo] Present once uploaded.
 * @property {number} [progress] From 0 to 1.
 * @property {Error} [error]
 */

const isUnfinished = (upload) => !upload.photo && !upload.error;

const serializeUpload = ({ key, file, photo }) => photo ?? { key, file };

const restoreUpload = (entry) => (entry.id ? { key: entry.id, photo: entry } : entry);

/**
 * An ordered list of photos that compresses and uploads new ones, one at a time, while online.
 *
 * @param {object[]} initialPhotos A listing's photos, or an earlier value of the returned `photos`.
 * @param {() => Promise<string> | string} getListingId The listing that stores the uploads.
 */
export function usePhotoUploads(initialPhotos, getListingId) {
  const device = useDevice();
  const isOnline = useIsOnline();
  const [uploads, setUploads] = useState(() => initialPhotos.map(restoreUpload));
  const activeUpload = isOnline ? uploads.find(isUnfinished) : undefined;
  const activeKey = activeUpload?.key;
  const remainingCount = LIMITS.ListingPhotoIds.maxItems - uploads.length;

  function updateUpload(key, fields) {
    setUploads((current) =>
      current.map((upload) => (upload.key === key ? { ...upload, ...fields } : upload)),
    );
  }

  const sendActiveUpload = useEffectEvent(async (signal) => {
    const { key, file } = activeUpload;
    const listingId = await getListingId();
    const uploadPart = await device.createUploadPart(await device.compressPhoto(file));
    return uploadDetachedPhoto(listingId, uploadPart, {
      idempotencyKey: key,
      signal,
      onProgress: (progress) => updateUpload(key, { progress }),
    });
  });

  useEffect(() => {
    if (!activeKey) return undefined;
    const controller = new AbortController();
    sendActiveUpload(controller.signal).then(
      (photo) => updateUpload(activeKey, { photo }),
      (error) => {
        if (!controller.signal.aborted) updateUpload(activeKey, { error });
      },
    );
    return () => controller.abort();
  }, [activeKey]);

  function addFiles(files) {
    const addedUploads = files.map((file) => ({ key: randomUUID(), file }));
    setUploads((current) => [...current, ...addedUploads]);
  }

  // Copies of a photo have their own ids and share one URL.
  function filterAddablePhotos(storedPhotos) {
    const addedUrls = uploads.map((upload) => upload.photo?.url);
    return storedPhotos.filter(({ url }) => !addedUrls.includes(url)).slice(0, remainingCount);
  }

  function addStoredPhotos(storedPhotos) {
    setUploads((current) => [...current, ...storedPhotos.map(restoreUpload)]);
  }

  function moveUpload(key, targetIndex) {
    setUploads((current) => {
      const reordered = current.filter((upload) => upload.key !== key);
      const movedUpload = current.find((upload) => upload.key === key);
      reordered.splice(targetIndex, 0, movedUpload);
      return reordered;
    });
  }

  return {
    uploads,
    /** JSON for a form: the uploaded photos, and the local files of the others. */
    photos: uploads.map(serializeUpload),
    remainingCount,
    unfinishedCount: uploads.filter(isUnfinished).length,
    hasFailedUpload: uploads.some((upload) => upload.error),
    addFiles,
    addStoredPhotos,
    filterAddablePhotos,
    moveUpload,
    retryUpload: (key) => updateUpload(key, { error: undefined, progress: 0 }),
    removeUpload: (key) => setUploads((current) => current.filter((upload) => upload.key !== key)),
  };
}
