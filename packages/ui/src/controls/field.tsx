import type { ReactNode } from "react";

import { Text } from "../display/text";
import { useAnnouncement } from "../feedback/use-announcement";
import { Column } from "../layout/stacks";

export function FieldError({
  message,
  textAlign = "left",
}: {
  message: string | undefined;
  textAlign?: "left" | "right";
}) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text color="negative" role="alert" textAlign={textAlign} variant="caption">
      {message}
    </Text>
  );
}

export interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** Shows a control's label and error. The control carries its own accessible name. */
export function Field({ label, error, children }: FieldProps) {
  return (
    <Column gap={4}>
      <Text aria-hidden color="textMuted" variant="label">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </Column>
  );
}
