import { useSessionState } from "@potright/client";
import { Redirect } from "expo-router";

/** The web route of a start link. The inbox has already read the URL by the time this renders. */
export function StartLinkRedirect() {
  return <Redirect href={useSessionState().status === "signedIn" ? "/" : "/sign-in"} />;
}
