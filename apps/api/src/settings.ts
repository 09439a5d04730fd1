import { existsSync } from "node:fs";
import path from "node:path";

import { failWith, type Outcome, succeedWith } from "@potright/domain";
import { z } from "zod";

import { DEFAULT_POOL_SIZE } from "./database/connection";

function createIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter((item) => item !== ""))
    .pipe(z.array(itemSchema))
    .default([]);
}

const originSchema = z
  .string()
  .refine(
    (text) => URL.canParse(text) && new URL(text).origin === text,
    "must list origins without a path, such as https://app.example.com",
  );

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(?:ql)?$/,
    error: "must be a URL such as postgres://user:password@host:5432/name",
  }),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).default(DEFAULT_POOL_SIZE),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  HOST: z.string().optional(),
  APPLE_CLIENT_IDS: createListSchema(z.string()),
  GOOGLE_CLIENT_IDS: createListSchema(z.string()),
  ALLOWED_ORIGINS: createListSchema(originSchema),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  WEB_DIRECTORY: z
    .string()
    .refine(
      (directory) => existsSync(path.join(directory, "index.html")),
      "must be a directory that contains index.html",
    )
    .optional(),
  WEB_CONNECT_ORIGINS: createListSchema(originSchema),
  LOG_LEVEL: z
    .enum(["info", "warn", "error", "silent"], "must be info, warn, error or silent")
    .default("info"),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Fails with one line for each problem. An empty variable counts as unset. */
export function parseSettings(
  environment: Record<string, string | undefined>,
): Outcome<Settings, string[]> {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return succeedWith(result.data);
  return failWith(result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`));
}
