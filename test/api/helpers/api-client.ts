import type { ErrorEnvelope, Session } from "@potright/domain";

export interface ApiResponse<Data> {
  status: number;
  headers: Headers;
  data: Data;
  error?: ErrorEnvelope["error"];
}

export interface ApiClient {
  baseUrl: string;
  /** Returns the response, whether it is a success or a refusal. */
  sendRequest: <Data>(method: string, path: string, body?: unknown) => Promise<ApiResponse<Data>>;
  /** Returns the response's data, and throws on a refusal. */
  fetchData: <Data>(method: string, path: string, body?: unknown) => Promise<Data>;
}

export type SignedInClient = ApiClient & Session;

export function createApiClient(
  baseUrl: string,
  token?: string,
  headers: Record<string, string> = {},
): ApiClient {
  async function sendRequest<Data>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<ApiResponse<Data>> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const { data, error } = await response.json();
    return { status: response.status, headers: response.headers, data, error };
  }

  async function fetchData<Data>(method: string, path: string, body?: unknown): Promise<Data> {
    const { data, error } = await sendRequest<Data>(method, path, body);
    if (error) throw new Error(`${method} ${path} was refused: ${JSON.stringify(error)}`);
    return data;
  }

  return { baseUrl, sendRequest, fetchData };
}

export async function requestNonce(baseUrl: string): Promise<string> {
  const { nonce } = await createApiClient(baseUrl).fetchData<{ nonce: string }>(
    "POST",
    "/auth/nonce",
  );
  return nonce;
}

/** Signs in through the local issuer of the server at `baseUrl`. The default is a new user. */
export async function signIn(
  baseUrl: string,
  subject: string = crypto.randomUUID(),
  displayName?: string,
): Promise<SignedInClient> {
  const tokenResponse = await fetch(`${baseUrl}/dev/identity-token`, {
    method: "POST",
    body: JSON.stringify({ subject, nonce: await requestNonce(baseUrl) }),
  });
  const { identityToken } = await tokenResponse.json();
  const session = await createApiClient(baseUrl).fetchData<Session>("POST", "/auth/session", {
    identityToken,
    displayName,
  });
  return { ...createApiClient(baseUrl, session.token), ...session };
}
