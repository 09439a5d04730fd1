import { type RefObject, useEffect, useRef } from "react";

/** Lets long work skip its final share sheet or navigation when the user has left meanwhile. */
export function useMountedRef(): RefObject<boolean> {
  const mountedRef = useRef(false);
  useEffect(() => {
    mountedRef.current = true;
    return () => {
      mountedRef.current = false;
    };
  }, []);
  return mountedRef;
}
