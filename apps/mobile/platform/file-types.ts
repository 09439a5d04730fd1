import type { FileSource } from "@potright/domain";

/** Android and browsers identify a type by `mimeType`, iOS by `UTI`. */
export const FILE_TYPES = {
  json: { mimeType: "application/json", UTI: "public.json" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
} as const;

export type FileExtension = keyof typeof FILE_TYPES;

export interface TextFile {
  name: string;
  extension: FileExtension;
  text: string;
}

export interface PickedFile extends FileSource {
  name: string;
  /** Differs for each pick, also of the same file. */
  uri: string;
}
