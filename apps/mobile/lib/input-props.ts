import type { ControllerFieldState, RefCallBack } from "react-hook-form";

interface TextController {
  field: { ref: RefCallBack; value: string; onChange: (text: string) => void; onBlur: () => void };
  fieldState: ControllerFieldState;
}

/** Maps the result of react-hook-form's `useController` to the props of a text input. */
export function getInputProps({ field, fieldState }: TextController) {
  return {
    ref: field.ref,
    value: field.value,
    isInvalid: fieldState.invalid,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
