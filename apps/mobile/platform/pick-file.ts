import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { PickedFile } from "./file-types";

/** Resolves to null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android providers often label JSON as application/octet-stream, so a filter would hide it.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  // The copy always has a size, which `asset.size` lacks with some providers.
  const file = new File(asset.uri);
  return { name: asset.name, uri: asset.uri, sizeBytes: file.size, readText: () => file.text() };
}
