import { useState } from "react";
import { ImportIntroduction } from "./ImportIntroduction";
import { ImportPreview } from "./ImportPreview";

export function ListingImportScreen() {
  const [preview, setPreview] = useState(null);
  if (!preview) return <ImportIntroduction onPreview={setPreview} />;
  return <ImportPreview preview={preview} onStartOver={() => setPreview(null)} />;
}
