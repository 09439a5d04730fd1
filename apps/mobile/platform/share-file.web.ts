import { FILE_TYPES, type TextFile } from "./file-types";

/** Safari reads the URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function shareFile({
  name,
  extension,
  text,
}: TextFile): Promise<"shared" | "downloaded"> {
  const url = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[extension].mimeType }));
  const link = document.createElement("a");
  link.href = url;
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return "downloaded";
}
