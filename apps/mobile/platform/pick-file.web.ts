import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile } from "./file-types";

export async function pickFile(): Promise<PickedFile | null> {
  // With `base64` the picker would read the whole file before its size can be checked.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;
  const { name, uri, file } = asset;
  return { name, uri, sizeBytes: file.size, readText: () => file.text() };
}
