import type { Callable, RequestOf, ResponseOf } from '@lanyard/domain/api/callable';

export interface CallOptions {
  /** Covers the token refresh and the request. Defaults to `callable.timeoutMs`. */
  timeoutMs?: number;
  /** Rejects with the code `unauthenticated`, without sending, unless this user is signed in. */
  expectedUserId?: string;
}

export interface ApiClient {
  /** Rejects with an `ApiError`; transport failures have the code `network` or `timeout`. */
  call<C extends Callable>(callable: C, request: RequestOf<C>, options?: CallOptions): Promise<ResponseOf<C>>;
}
