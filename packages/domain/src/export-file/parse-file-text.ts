import { failWith, type Outcome, succeedWith } from "../outcome";
import type { FileProblem } from "./file-problem";
import { FILE_FORMAT } from "./file-schema";

/** An export has 5 levels. The rest is room for extra keys. */
const MAX_DEPTH = 32;
/** The largest export has about 1.8 million. */
const MAX_VALUE_COUNT = 4_000_000;

/** Runs before JSON.parse, which could exhaust the stack or the heap on a file within the size limit. */
function isStructureWithinLimits(text: string): boolean {
  let depth = 0;
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      if (character === "\\") index += 1;
    } else if (character === "{" || character === "[") {
      depth += 1;
      valueCount += 1;
      if (depth > MAX_DEPTH) return false;
    } else if (character === "}" || character === "]") {
      depth -= 1;
    } else if (character === ",") {
      valueCount += 1;
    }
  }
  return valueCount <= MAX_VALUE_COUNT;
}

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
  if (!isStructureWithinLimits(text)) return failWith({ cause: "structureTooComplex" });
  try {
    return succeedWith<unknown>(JSON.parse(text));
  } catch {
    return failWith({ cause: "malformedJson" });
  }
}
