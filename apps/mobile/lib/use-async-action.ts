import { useToast } from "@potright/ui";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { playHaptic } from "../platform/haptics";
import { translateError } from "./error-messages";

interface AsyncActionOptions {
  /** Shown for a failure that is not a BackendError. */
  fallbackMessage?: string;
  /** Replaces the error toast, which an open dialog would cover. */
  onError?: (message: string) => void;
}

/** Runs `action` at most once at a time, so a double tap acts once, and reports its failure. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { fallbackMessage, onError }: AsyncActionOptions = {},
): [run: (...args: Args) => void, isRunning: boolean] {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args)
      .catch((error: unknown) => {
        const message = translateError(t, error, fallbackMessage);
        playHaptic("error");
        if (onError) onError(message);
        else showToast("error", message);
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
