import { Keyboard } from "react-native";

import { useEntryForm } from "./entry-form-provider";

/**
 * Returns a function that focuses the gain of the first present player from `startIndex` on, and
 * closes the keyboard when there is none.
 */
export function useGainFocus(): (startIndex: number) => void {
  const { form, players } = useEntryForm();
  return (startIndex) => {
    const player = players
      .slice(startIndex)
      .find(({ id }) => !form.getValues(`entries.${id}.absent`));
    if (player) form.setFocus(`entries.${player.id}.gain`);
    else Keyboard.dismiss();
  };
}
