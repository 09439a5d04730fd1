import { type AuthenticatedBackend, BackendError } from "@potright/client";

export type RequestInterceptor = (
  sendRequest: () => Promise<unknown>,
  callName: string,
) => Promise<unknown>;

/** Passes every call of `backend` but the socket through `interceptor`. */
export function interceptRequests(
  backend: AuthenticatedBackend,
  interceptor: RequestInterceptor,
): AuthenticatedBackend {
  const interceptedCalls = Object.entries(backend).map(([callName, call]) => [
    callName,
    (...args: unknown[]) => interceptor(() => call(...args), callName),
  ]);
  return { ...Object.fromEntries(interceptedCalls), openGroupSocket: backend.openGroupSocket };
}

export const dropReply: RequestInterceptor = async (sendRequest) => {
  await sendRequest();
  throw new BackendError("offline");
};

export function failWithCode(code: BackendError["code"]): RequestInterceptor {
  return () => Promise.reject(new BackendError(code));
}

export function delayReply(delayMs: number): RequestInterceptor {
  return (sendRequest) =>
    sendRequest().finally(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}
