import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import {
  type ApiResponse,
  type CallableName,
  requestSchemas as schemas,
} from 'domain/api';

import { deleteAccount } from './account/deleteAccount';
import { deleteSession } from './account/deleteSession';
import { analyseSession } from './analysis/analyseSession';
import { getFeedback } from './analysis/getFeedback';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import { validateStoreTransaction } from './billing/validateStoreTransaction';
import type { Caller } from './Caller';
import { logError } from './logError';
import { createDownloadUrl } from './media/createDownloadUrl';
import { createUploadUrl } from './media/createUploadUrl';
import { parseRequest } from './parseRequest';
import type { ServerServices } from './ServerServices';
import { syncAccount } from './sync/syncAccount';

type Handler<Identity, Request, Response> = (
  services: ServerServices,
  identity: Identity,
  request: Request,
) => Promise<Response>;

function allowAnyCaller<Request, Response>(
  schema: z.ZodType<Request>,
  handler: Handler<Caller, Request, Response>,
): Handler<Caller, unknown, Response> {
  return (services, caller, data) =>
    handler(services, caller, parseRequest(schema, data));
}

function requireSignIn<Request, Response>(
  schema: z.ZodType<Request>,
  handler: Handler<string, Request, Response>,
): Handler<Caller, unknown, Response> {
  return (services, { uid }, data) => {
    if (uid === null) {
      throw new HttpsError('unauthenticated', 'The request has no ID token.');
    }
    return handler(services, uid, parseRequest(schema, data));
  };
}

const handlers: {
  [Name in CallableName]: Handler<Caller, unknown, ApiResponse<Name>>;
} = {
  requestCode: allowAnyCaller(schemas.requestCode, requestCode),
  verifyCode: allowAnyCaller(schemas.verifyCode, verifyCode),
  syncAccount: requireSignIn(schemas.syncAccount, syncAccount),
  createUploadUrl: requireSignIn(schemas.createUploadUrl, createUploadUrl),
  createDownloadUrl: requireSignIn(
    schemas.createDownloadUrl,
    createDownloadUrl,
  ),
  analyseSession: requireSignIn(schemas.analyseSession, analyseSession),
  getFeedback: requireSignIn(schemas.getFeedback, getFeedback),
  deleteSession: requireSignIn(schemas.deleteSession, deleteSession),
  deleteAccount: requireSignIn(schemas.deleteAccount, deleteAccount),
  validateStoreTransaction: requireSignIn(
    schemas.validateStoreTransaction,
    validateStoreTransaction,
  ),
};

/** Authorises, validates and runs one callable request. Rejects only with an HttpsError. */
export async function handleCall<Name extends CallableName>(
  services: ServerServices,
  caller: Caller,
  name: Name,
  data: unknown,
): Promise<ApiResponse<Name>> {
  try {
    return await handlers[name](services, caller, data);
  } catch (error) {
    if (error instanceof HttpsError) {
      throw error;
    }
    logError(`${name} failed`, error);
    throw new HttpsError('internal', `${name} failed`);
  }
}
