import { findJsonStructureError } from "../json-structure";
import { failWith, type Outcome, succeedWith } from "../outcome";
import type { FileProblem } from "./file-problem";
import { FILE_FORMAT } from "./file-schema";

/** Decoded as UTF-8, UTF-16 has a NUL beside the first brace, and a legacy encoding has U+FFFD. */
function isInOtherEncoding(text: string): boolean {
  return (
    text.slice(0, 5).includes("{\0") || (text.includes("\uFFFD") && text.includes(FILE_FORMAT))
  );
}

export function parseFileText(fileText: string): Outcome<unknown, FileProblem> {
  // Trimming also removes a byte-order mark.
  const text = fileText.trim();
  if (text === "") return failWith({ cause: "fileEmpty" });
  if (isInOtherEncoding(text)) return failWith({ cause: "notUtf8" });
  if (!text.startsWith("{")) return failWith({ cause: "otherFormat" });
  if (findJsonStructureError(text)) return failWith({ cause: "structureTooComplex" });
  try {
    return succeedWith<unknown>(JSON.parse(text));
  } catch {
    return failWith({ cause: "malformedJson" });
  }
}
