import { BackendError } from "@potright/client";
import { en } from "@potright/locales";
import type { TFunction } from "i18next";

function isValidationKey(message: string): message is keyof typeof en.validation {
  return message in en.validation;
}

/** Translates a form error. The schemas use translation keys as their messages. */
export function translateFieldError(
  t: TFunction,
  error: { message?: string } | undefined,
): string | undefined {
  if (!error) return undefined;
  const { message = "" } = error;
  return t(`validation.${isValidationKey(message) ? message : "invalid"}`);
}

export function translateError(t: TFunction, error: unknown, fallbackMessage?: string): string {
  if (error instanceof BackendError) return t(`errors.backend.${error.code}`);
  return fallbackMessage ?? t("errors.unexpected");
}
