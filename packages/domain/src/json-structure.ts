import { LIMITS } from "./limits";

/** An export file has 5 levels. The rest is room for extra keys. */
const MAX_DEPTH = 16;
const MAX_ITEMS_PER_CONTAINER = 2 * LIMITS.gamesPerGroup;
/** The largest export file has about 1.8 million. */
const MAX_VALUE_COUNT = 2_000_000;

function findClosingQuote(text: string, openingIndex: number): number {
  let index = openingIndex + 1;
  while (index < text.length && text[index] !== '"') index += text[index] === "\\" ? 2 : 1;
  return index;
}

/**
 * Checks the depth and the value count of JSON `text` without parsing it. A text within
 * the size limit could otherwise expand to gigabytes of objects. Syntax is left to the parser.
 */
export function findJsonStructureError(text: string): "tooDeep" | "tooManyValues" | null {
  const enclosingItemCounts: number[] = [];
  let itemCount = 0;
  let valueCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    switch (text[index]) {
      case '"':
        index = findClosingQuote(text, index);
        break;
      case "{":
      case "[":
        enclosingItemCounts.push(itemCount);
        itemCount = 1;
        valueCount += 1;
        break;
      case "}":
      case "]":
        itemCount = enclosingItemCounts.pop() ?? 0;
        break;
      case ",":
        itemCount += 1;
        valueCount += 1;
        break;
      default:
        continue;
    }
    if (enclosingItemCounts.length > MAX_DEPTH) return "tooDeep";
    if (itemCount > MAX_ITEMS_PER_CONTAINER || valueCount > MAX_VALUE_COUNT) return "tooManyValues";
  }
  return null;
}
