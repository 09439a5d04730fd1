import path from "node:path";
import { parseArgs } from "node:util";

import { build } from "esbuild";

const { values } = parseArgs({
  options: { outdir: { type: "string", default: path.join(import.meta.dirname, "dist") } },
});

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ["src/main.ts"],
  outfile: path.resolve(values.outdir, "main.mjs"),
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  sourcesContent: false,
  // The bundled CommonJS packages call require() for Node's own modules.
  banner: {
    js: 'import { createRequire as createBundleRequire } from "node:module"; const require = createBundleRequire(import.meta.url);',
  },
  logLevel: "warning",
});
