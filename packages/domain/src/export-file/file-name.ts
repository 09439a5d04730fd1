/** An allowlist, because each file system and share target forbids different punctuation. */
const SAFE_WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const FALLBACK_NAME = "Potright";

/** `isoDate` is "YYYY-MM-DD". As a suffix it also rules out Windows' reserved names, such as CON. */
export function createExportFileName(
  groupName: string,
  isoDate: string,
  extension: string,
): string {
  const safeName = groupName.match(SAFE_WORD)?.join("-") ?? FALLBACK_NAME;
  return `${safeName}_${isoDate}.${extension}`;
}
