import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { FILE_TYPES, type TextFile } from "./file-types";

/** Also resolves when the user cancels the share sheet: the platforms do not report that. */
export async function shareFile({
  name,
  extension,
  text,
}: TextFile): Promise<"shared" | "downloaded"> {
  // The file is left for the system to evict, because the receiving app may read it later.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, FILE_TYPES[extension]);
  return "shared";
}
