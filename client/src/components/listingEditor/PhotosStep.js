import { useFormState } from "react-hook-form";
import { Notice } from "../shared/Notice";
import { PhotoEditor } from "./PhotoEditor";

export function PhotosStep({ form: { control, photoUploads } }) {
  const { errors } = useFormState({ control });

  return (
    <>
      {errors.photos && <Notice tone="error" icon="alert-circle" message={errors.photos.message} />}
      <PhotoEditor photoUploads={photoUploads} />
    </>
  );
}
