const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\u202B\u202E\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Wraps right-to-left text in Unicode isolates, so it cannot reorder the words and amounts around it. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;
}

export function joinNames(namedItems: readonly { name: string }[]): string {
  return namedItems.map(({ name }) => isolateText(name)).join(", ");
}
