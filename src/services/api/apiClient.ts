import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { EndpointKey, Reply, Sent } from '@/src/contract/api';
import type { ErrorBody } from '@/src/contract/common';
import { CodedError } from '@/src/domain/errors';

export const API_LIMIT_MS = 15_000;

export interface ApiClient {
  /** Calls an endpoint of the contract. It rejects with a `CodedError`: `common.offline` when no answer came in time. */
  call<Key extends EndpointKey>(key: Key, sent: Sent<Key>, limitMs?: number): Promise<Reply<Key>>;
  /** The same token, limit and errors, for bodies that are not JSON. */
  send<Data>(request: AxiosRequestConfig, limitMs?: number): Promise<Data>;
}

export interface Credentials {
  token: string;
  onRefused(error: CodedError): void;
}

function errorOf({ status, data }: AxiosResponse<Partial<ErrorBody> | null>): CodedError {
  if (typeof data?.code === 'string') return new CodedError(data.code, data.values);
  // A proxy's own page, or a reply that was asked for as bytes.
  const codes: Record<number, string> = {
    404: 'common.not_found',
    413: 'common.too_large',
    500: 'common.server',
  };
  return new CodedError(codes[status] ?? 'common.offline');
}

/** A client is bound to one token for life, so a late refusal can only end the sign-in that it belongs to. */
export function createApiClient(origin: string, credentials?: Credentials): ApiClient {
  const http = axios.create({
    baseURL: `${origin}/api`,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
    validateStatus: null,
  });

  async function send<Data>(request: AxiosRequestConfig, limitMs = API_LIMIT_MS): Promise<Data> {
    // axios's own timeout is only an idle timer on iOS.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), limitMs);
    const response = await http
      .request({ ...request, signal: deadline.signal })
      .catch((cause: unknown) => Promise.reject(new CodedError('common.offline', {}, { cause })))
      .finally(() => clearTimeout(timer));
    if (response.status === 200) return response.data;
    const error = errorOf(response);
    if (error.code === 'common.signed_out') credentials?.onRefused(error);
    throw error;
  }

  return {
    send,
    async call<Key extends EndpointKey>(key: Key, sent: Sent<Key>, limitMs?: number) {
      const { params, query, body } = sent as {
        params?: Record<string, unknown>;
        query?: object;
        body?: unknown;
      };
      const [method, path = ''] = key.split(' ');
      const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params?.[name])));
      const data = method === 'GET' ? undefined : (body ?? {});
      const reply = await send<Reply<Key>>({ method, url, params: query, data }, limitMs);
      // A Wi-Fi sign-in page answers every address with 200 and its own HTML.
      if (typeof reply !== 'object') throw new CodedError('common.offline');
      return reply;
    },
  };
}
