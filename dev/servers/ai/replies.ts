import type { Endpoint, SimulatedFailure } from './configuration';

export interface Reply {
  status: number;
  body: object;
}

export function createErrorReply(
  status: number,
  code: string,
  message: string,
): Reply {
  const type = status >= 500 ? 'server_error' : 'invalid_request_error';
  return { status, body: { error: { message, type, param: null, code } } };
}

export function createCompletionReply(
  message: { content: string } | { refusal: string },
): Reply {
  const choice = {
    index: 0,
    finish_reason: 'stop',
    message: { role: 'assistant', content: null, refusal: null, ...message },
  };
  return {
    status: 200,
    body: { object: 'chat.completion', choices: [choice] },
  };
}

export function createFailureReply(
  failure: Exclude<SimulatedFailure, 'timeout'>,
  endpoint: Endpoint,
): Reply {
  switch (failure) {
    case 'rate_limit':
      return createErrorReply(429, 'rate_limit_exceeded', 'Rate limit reached');
    case 'server_error':
      return createErrorReply(500, 'server_error', 'Internal server error');
    case 'refusal':
      return endpoint === 'scoring'
        ? createCompletionReply({ refusal: "I can't help with that." })
        : createErrorReply(400, 'invalid_value', 'The audio was refused');
    case 'invalid_json':
      return endpoint === 'scoring'
        ? createCompletionReply({ content: '{"scores": {"clarity": 6' })
        : { status: 200, body: { error: 'Failed to process audio' } };
  }
}
