/** Opens the browser's file chooser, and resolves to no files if it is cancelled. */
export function pickFiles(mimeTypes, limit) {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = mimeTypes.join(",");
    input.multiple = limit > 1;
    input.onchange = () => resolve([...input.files].slice(0, limit).map(toLocalFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function createUploadPart({ uri, name, mimeType }) {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
}

export async function saveFile({ name, mimeType, content }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

function toLocalFile(file) {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}
