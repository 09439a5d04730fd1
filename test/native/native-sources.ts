import { readdirSync, readFileSync } from "node:fs";
import { basename, extname, join } from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { Lang, parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

registerDynamicLanguage({ kotlin, swift });

export const APP_DIRECTORY = join(import.meta.dirname, "../../apps/mobile");

const LANGUAGES_BY_EXTENSION = { ".swift": "swift", ".kt": "kotlin", ".ts": Lang.TypeScript };

/** Paths of the Swift and Kotlin files, relative to APP_DIRECTORY. */
export const NATIVE_SOURCE_PATHS = ["native", "modules/voice-shortcuts/android/src"]
  .flatMap((directory) =>
    readdirSync(join(APP_DIRECTORY, directory), { recursive: true, encoding: "utf8" }).map((path) =>
      join(directory, path),
    ),
  )
  .filter((path) => /\.(swift|kt)$/.test(path));

export function readSource(path: string): string {
  return readFileSync(join(APP_DIRECTORY, path), "utf8");
}

export function parseSource(path: string, sourceText = readSource(path)): SgNode {
  return parse(LANGUAGES_BY_EXTENSION[extname(path)], sourceText).root();
}

export function parseNativeSource(fileName: string): SgNode {
  const path = NATIVE_SOURCE_PATHS.find((candidate) => basename(candidate) === fileName);
  if (path === undefined) throw new Error(`No native source file is named ${fileName}`);
  return parseSource(path);
}

/** The parser reports unexpected text as an ERROR node and a missing token as an empty leaf. */
export function findSyntaxErrors(node: SgNode): string[] {
  const isError = node.kind() === "ERROR" || (node.isLeaf() && node.text() === "");
  if (isError) return [`line ${node.range().start.line + 1}: ${node.kind()}`];
  return node.children().flatMap(findSyntaxErrors);
}

/** Returns the first capture group of each match of the global regular expression `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}
