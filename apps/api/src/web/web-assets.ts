import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import { COMPRESSIBLE_CONTENT_TYPE_REGEX } from "hono/compress";
import { getMimeType } from "hono/utils/mime";

/** Levels 10 and 11 would add several seconds to every start. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
/** Expo's export puts an MD5 of the content in the name of each bundle and asset. */
const CONTENT_HASH = /[.-][\da-f]{32}[.@]/;

export interface WebAsset {
  contentType: string;
  isImmutable: boolean;
  content: Buffer<ArrayBuffer>;
  /** Keyed by content coding, the smallest first. Empty for a type that is already compressed. */
  compressedContent: Map<string, Buffer<ArrayBuffer>>;
}

export interface WebApp {
  indexPage: WebAsset;
  assetsByPath: Map<string, WebAsset>;
}

async function compressContent(content: Buffer): Promise<WebAsset["compressedContent"]> {
  const [brotliContent, gzipContent] = await Promise.all([
    promisify(brotliCompress)(content, BROTLI_OPTIONS),
    promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  return new Map([
    ["br", brotliContent],
    ["gzip", gzipContent],
  ]);
}

async function loadAsset(filePath: string): Promise<WebAsset> {
  const content = await readFile(filePath);
  const contentType = getMimeType(filePath) ?? "application/octet-stream";
  const isCompressible = COMPRESSIBLE_CONTENT_TYPE_REGEX.test(contentType);
  return {
    contentType,
    isImmutable: CONTENT_HASH.test(path.basename(filePath)),
    content,
    compressedContent: isCompressible ? await compressContent(content) : new Map<string, never>(),
  };
}

/** Reads and compresses the exported web app once, so that no request touches the file system. */
export async function loadWebApp(webDirectory: string): Promise<WebApp> {
  const entries = await readdir(webDirectory, { recursive: true, withFileTypes: true });
  const assets = entries
    .filter((entry) => entry.isFile() && !entry.name.startsWith("."))
    .map(async (entry) => {
      const filePath = path.join(entry.parentPath, entry.name);
      const urlPath = `/${path.relative(webDirectory, filePath).replaceAll(path.sep, "/")}`;
      return [urlPath, await loadAsset(filePath)] as const;
    });
  const assetsByPath = new Map(await Promise.all(assets));
  const indexPage = assetsByPath.get("/index.html");
  if (!indexPage) throw new Error(`The web directory ${webDirectory} has no index.html`);
  return { indexPage, assetsByPath };
}
