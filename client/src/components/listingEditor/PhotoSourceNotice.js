import { useDevice } from "../../context/DeviceContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { LIMITS } from "../../services/api/constants";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Notice } from "../shared/Notice";

const MAX_MEGABYTES = LIMITS.UploadedFile.maxBytes / 2 ** 20;
const SIZE_MESSAGE = `Photos over ${MAX_MEGABYTES} MB weren't added. Choose smaller ones.`;

const PERMISSION_NOTICES = {
  photo_permission_denied: {
    title: "Allow access to your photos",
    message: "Floorlark needs it to add the photos you choose to your listing.",
  },
  camera_permission_denied: {
    title: "Allow access to the camera",
    message: "Floorlark needs it to photograph your space.",
  },
};

/** Explains why no photo, or not every photo, was added. */
export function PhotoSourceNotice({ error }) {
  const { openSettings } = useDevice();
  const permissionNotice = PERMISSION_NOTICES[error?.code];
  useAnnouncement(permissionNotice?.title);

  if (error?.code === "photo_too_large") {
    return <Notice tone="error" icon="alert-circle" message={SIZE_MESSAGE} />;
  }
  if (!permissionNotice) return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="warning"
      icon="lock"
      {...permissionNotice}
      actionLabel="Settings"
      onAction={() => openSettings()}
    />
  );
}
