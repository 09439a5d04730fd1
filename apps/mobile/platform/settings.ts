import { Platform } from "react-native";
import { z } from "zod";

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: (issue) => (issue.input === undefined ? "is required" : "must be an http or https URL"),
});

const appSettingsSchema = z
  .object({
    EXPO_PUBLIC_API_URL: httpUrlSchema,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: z.string().optional(),
    EXPO_PUBLIC_SENTRY_DSN: httpUrlSchema.optional(),
  })
  .transform((variables) => ({
    apiUrl: variables.EXPO_PUBLIC_API_URL.replace(/\/+$/, ""),
    googleWebClientId: variables.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    sentryDsn: variables.EXPO_PUBLIC_SENTRY_DSN,
  }));

export type AppSettings = z.output<typeof appSettingsSchema>;

/** Throws one error that lists every invalid variable. An empty variable counts as unset. */
export function readAppSettings(): AppSettings {
  const defaultApiUrl = Platform.OS === "web" ? window.location.origin : undefined;
  // The bundler inlines a variable only where `process.env.NAME` is written out in full.
  const result = appSettingsSchema.safeParse({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || defaultApiUrl,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID || undefined,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`);
  throw new Error(`Invalid app settings:\n${problems.join("\n")}`);
}

/** Called at the sign-in attempt, so that a build without the client id still opens. */
export function requireGoogleWebClientId(settings: AppSettings): string {
  if (settings.googleWebClientId === undefined) {
    throw new Error("Google sign-in requires EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID");
  }
  return settings.googleWebClientId;
}
