import { ApiError, type ApiErrorKind } from 'services/api/Api';

import { createDeferred } from './createDeferred';

type Interceptor<Request, Response> = (
  request: Request,
  callHandler: () => Promise<Response>,
) => Response | Promise<Response>;

/**
 * One remote operation. Each control replaces the previous one and applies to
 * every call until `restore`.
 */
export interface FakeEndpoint<Request, Response> {
  call(request: Request): Promise<Response>;
  /** Every request, oldest first, including the failed ones. */
  requests: Request[];
  /** Rejects calls before the handler runs. */
  fail(kind?: ApiErrorKind): void;
  /** Runs the handler, then rejects as `unreachable`. */
  dropResponses(): void;
  /** Keeps calls pending before the handler runs. */
  hold(): void;
  /** Keeps calls pending after the handler has run. */
  holdResponses(): void;
  respondWith(response: Response): void;
  intercept(interceptor: Interceptor<Request, Response>): void;
  /** Removes the control and resumes the pending calls. */
  restore(): void;
}

/** `createHandler` runs when a request is sent, so a held request keeps its sender's uid. */
export function createFakeEndpoint<Request, Response>(
  createHandler: (request: Request) => () => Promise<Response>,
): FakeEndpoint<Request, Response> {
  const requests: Request[] = [];
  let interceptor: Interceptor<Request, Response> | null = null;
  let restoration = createDeferred();

  function intercept(value: Interceptor<Request, Response>): void {
    interceptor = value;
  }

  return {
    requests,
    intercept,
    async call(request) {
      requests.push(request);
      const callHandler = createHandler(request);
      return interceptor ? interceptor(request, callHandler) : callHandler();
    },
    fail: (kind = 'unreachable') =>
      intercept(() => {
        throw new ApiError(kind, `Simulated failure: ${kind}`);
      }),
    dropResponses: () =>
      intercept(async (_request, callHandler) => {
        await callHandler();
        throw new ApiError('unreachable', 'Simulated loss of the response');
      }),
    hold: () =>
      intercept((_request, callHandler) =>
        restoration.promise.then(callHandler),
      ),
    holdResponses: () =>
      intercept(async (_request, callHandler) => {
        const [response] = await Promise.all([
          callHandler(),
          restoration.promise,
        ]);
        return response;
      }),
    respondWith: response => intercept(() => response),
    restore() {
      interceptor = null;
      restoration.resolve();
      restoration = createDeferred();
    },
  };
}
