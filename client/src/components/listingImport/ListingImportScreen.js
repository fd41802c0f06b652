import { usePreviewImport } from "../../hooks/useSpreadsheet";
import { ImportIntroduction } from "./ImportIntroduction";
import { ImportPreview } from "./ImportPreview";

export function ListingImportScreen() {
  const { data: preview, error, isPending, mutate, reset } = usePreviewImport();
  const chooseFile = () => mutate();

  if (preview) return <ImportPreview preview={preview} onChooseFile={chooseFile} onBack={reset} />;
  return <ImportIntroduction fileError={error} isReading={isPending} onChooseFile={chooseFile} />;
}
