import type { Caller } from 'functions/src/Caller';
import { handleCall } from 'functions/src/handleCall';
import type { ServerServices } from 'functions/src/ServerServices';
import type { Api } from 'services/api/Api';
import { toApiError } from 'services/api/toApiError';

/** Copies `value` as the callable protocol does, which encodes `undefined` as null. */
function copyThroughJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value, (_key, field) => field ?? null));
}

/**
 * Returns an Api that runs the production validation and handlers in this process,
 * without the Functions emulator. `getCaller` replaces the verification of the ID token.
 */
export function createInProcessApi(
  services: ServerServices,
  getCaller: () => Caller,
): Api {
  return {
    call: (name, request) =>
      handleCall(services, getCaller(), name, copyThroughJson(request)).then(
        copyThroughJson,
        (error: unknown) => Promise.reject(toApiError(error)),
      ),
  };
}
