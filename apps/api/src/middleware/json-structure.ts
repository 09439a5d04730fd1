import { LIMITS } from "@potright/domain";

import { RefusalError } from "../refusal-error";

const MAX_DEPTH = 16;
const MAX_ITEMS_PER_CONTAINER = 2 * LIMITS.gamesPerGroup;
/** The largest valid import has about 1.1 million. */
const MAX_VALUE_COUNT = 2_000_000;

function findClosingQuote(text: string, openingIndex: number): number {
  let index = openingIndex + 1;
  while (index < text.length && text[index] !== '"') index += text[index] === "\\" ? 2 : 1;
  return index;
}

/**
 * Refuses JSON `text` that is too deep or has too many values, without parsing it. A body within
 * the size limit could otherwise expand to gigabytes of objects. Syntax is left to the parser.
 */
export function checkJsonStructure(text: string): void {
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
    if (enclosingItemCounts.length > MAX_DEPTH) throw new RefusalError("invalid_request");
    if (itemCount > MAX_ITEMS_PER_CONTAINER || valueCount > MAX_VALUE_COUNT) {
      throw new RefusalError("payload_too_large");
    }
  }
}
