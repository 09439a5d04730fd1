import type { TextInput } from "react-native";

/**
 * Moves the focus within a list of inputs synchronously. react-hook-form's `setFocus` waits for a
 * timeout, so on a busy device the next character would still reach the previous field.
 */
export interface InputList {
  registerInput: (index: number, input: TextInput | null) => void;
  focusInput: (index: number) => void;
}

export function createInputList(): InputList {
  const inputs = new Map<number, TextInput | null>();
  return {
    registerInput: (index, input) => void inputs.set(index, input),
    focusInput: (index) => inputs.get(index)?.focus(),
  };
}
