import { Keyboard } from "react-native";

import { useEntryForm } from "./entry-form-provider";

/**
 * Returns a function that focuses the gain of the first present player from `startIndex` on, and
 * closes the keyboard when there is none.
 */
export function useGainFocus(): (startIndex: number) => void {
  const { form, players, gainInputs } = useEntryForm();
  return (startIndex) => {
    const targetIndex = players.findIndex(
      ({ id }, index) => index >= startIndex && !form.getValues(`entries.${id}.absent`),
    );
    if (targetIndex === -1) Keyboard.dismiss();
    else gainInputs.focusInput(targetIndex);
  };
}
