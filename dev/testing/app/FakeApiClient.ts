import type { ApiClient, CallOptions } from '@lanyard/app/src/services/api/ApiClient';
import type { Auth } from '@lanyard/app/src/services/auth/Auth';
import type { Network } from '@lanyard/app/src/services/network/Network';
import {
  ApiError,
  type Callable,
  type ErrorCodeOf,
  type ErrorParameters,
  type ParsedRequestOf,
  type RequestOf,
  type ResponseOf,
} from '@lanyard/domain/api/callable';

import { requireConnection } from '../../services/requireConnection';

type Responder<C extends Callable> = (
  request: ParsedRequestOf<C>,
  caller: { userId: string | null },
) => ResponseOf<C> | Promise<ResponseOf<C>>;

/** Like the server, it refuses a request that does not match the callable's schema. */
export class FakeApiClient implements ApiClient {
  /** The calls that reached the server, oldest first. */
  readonly calls: { name: string; request: unknown; userId: string | null }[] = [];
  private readonly responders = new Map<string, Responder<Callable>>();

  constructor(private readonly services: { auth: Auth; network: Network }) {}

  respond<C extends Callable>(callable: C, responder: Responder<C>) {
    this.responders.set(callable.name, responder as Responder<Callable>);
  }

  reject<C extends Callable>(callable: C, code: ErrorCodeOf<C>, parameters?: ErrorParameters) {
    this.respond(callable, () => {
      throw new ApiError(code, `${callable.name} failed with code "${code}"`, parameters);
    });
  }

  getRequests<C extends Callable>(callable: C): RequestOf<C>[] {
    return this.calls
      .filter(({ name }) => name === callable.name)
      .map(({ request }) => request as RequestOf<C>);
  }

  call = async <C extends Callable>(callable: C, request: RequestOf<C>, options?: CallOptions) => {
    requireConnection(this.services.network);
    const userId = this.services.auth.getUserId();
    if (options?.expectedUserId !== undefined && options.expectedUserId !== userId) {
      throw new ApiError('unauthenticated', 'expectedUserId is not the signed-in user');
    }
    this.calls.push({ name: callable.name, request, userId });

    const parsedRequest = callable.request.safeParse(request);
    if (!parsedRequest.success) throw new ApiError('invalid-request', parsedRequest.error.message);
    const responder = this.responders.get(callable.name);
    if (!responder) throw new ApiError('internal', `No responder for callable "${callable.name}"`);
    return (await responder(parsedRequest.data, { userId })) as ResponseOf<C>;
  };
}
