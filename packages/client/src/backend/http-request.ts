import {
  API_MARKER,
  ERROR_STATUS,
  type ErrorCode,
  type ErrorEnvelope,
  type SuccessEnvelope,
} from "@potright/domain";

import { BackendError } from "./backend-error";

export interface Timeouts {
  /** From the start of the request, through its upload, to the response headers. */
  headersMs: number;
  /** From the response headers to the end of the body. */
  bodyMs: number;
}

interface JsonResponse<Data> {
  status: number;
  json: () => Promise<SuccessEnvelope<Data> | ErrorEnvelope | null>;
}

type StartRequest<Data> = (options: { init: RequestInit }) => Promise<JsonResponse<Data>>;

export const DEFAULT_TIMEOUTS: Timeouts = { headersMs: 10_000, bodyMs: 10_000 };

// Android's fetch has no timeout of its own, so one stalled request would block the outbox.
async function fetchJson<Data>(startRequest: StartRequest<Data>, timeouts: Timeouts) {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), timeouts.headersMs);
  try {
    const response = await startRequest({ init: { signal: controller.signal } });
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeouts.bodyMs);
    return { status: response.status, body: await response.json() };
  } catch (cause) {
    throw new BackendError("offline", { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** A newer server may return a code that this release does not know. */
function toKnownCode(code: ErrorCode, status: number): ErrorCode {
  if (code in ERROR_STATUS) return code;
  return status >= 500 || status === ERROR_STATUS.rate_limited ? "unavailable" : "invalid_request";
}

/** Resolves to the `data` of the API's reply. A reply from a proxy or a captive portal is "offline". */
export async function requestData<Data>(
  startRequest: StartRequest<Data>,
  timeouts = DEFAULT_TIMEOUTS,
): Promise<Data> {
  const { status, body } = await fetchJson(startRequest, timeouts);
  if (body?.api !== API_MARKER) throw new BackendError("offline");
  if ("error" in body) throw new BackendError(toKnownCode(body.error.code, status));
  return body.data;
}
