import type { MouseEvent } from "react";

import type { TouchAreaProps } from "./touch-area";

/** A browser tells a scroll from a drag by itself, which saves loading the gesture libraries. */
export function TouchArea({ onTouch, children }: TouchAreaProps) {
  function reportTouch(event: MouseEvent) {
    onTouch(event.clientX - event.currentTarget.getBoundingClientRect().left);
  }

  function reportHorizontalDrag(event: MouseEvent) {
    if (event.buttons > 0 && Math.abs(event.movementX) > Math.abs(event.movementY))
      reportTouch(event);
  }

  return (
    <div
      onClick={reportTouch}
      onPointerMove={reportHorizontalDrag}
      style={{ touchAction: "pan-y", userSelect: "none" }}
    >
      {children}
    </div>
  );
}
