import { setTimeout } from 'node:timers/promises';

import type { Request, Response } from 'express';

import { MS_PER_SECOND } from 'domain/calendar';

import type { ObjectStore, WriteOptions, WriteResult } from './ObjectStore';
import type { UploadConditions } from './UploadConditions';

const HTTP_STATUSES: Record<WriteResult, number> = {
  written: 200,
  too_large: 400,
  exists: 412,
};

interface UploadTarget {
  objects: ObjectStore;
  objectName: string;
  conditions: UploadConditions;
}

function readWriteOptions(request: Request): WriteOptions {
  const lengthRange = request.get('x-goog-content-length-range');
  return {
    contentType: request.get('content-type') ?? 'application/octet-stream',
    maxBytes: lengthRange ? Number(lengthRange.split(',')[1]) : Infinity,
    isCreationOnly: request.get('x-goog-if-generation-match') === '0',
  };
}

async function* throttleBody(
  body: AsyncIterable<Buffer>,
  bytesPerSecond: number,
) {
  let dueAt = performance.now();
  for await (const chunk of body) {
    dueAt += (chunk.length / bytesPerSecond) * MS_PER_SECOND;
    await setTimeout(Math.max(0, dueAt - performance.now()));
    yield chunk;
  }
}

export async function receiveUpload(
  request: Request,
  response: Response,
  { objects, objectName, conditions }: UploadTarget,
): Promise<void> {
  const { failure, bytesPerSecond } = conditions;
  switch (failure) {
    case 'refused':
      response.sendStatus(403);
      return;
    case 'server_error':
      response.sendStatus(503);
      return;
    case 'connection_lost':
      response.destroy();
      return;
    case 'stalled':
      return;
  }

  const body = bytesPerSecond ? throttleBody(request, bytesPerSecond) : request;
  try {
    const result = await objects.writeObject(
      objectName,
      body,
      readWriteOptions(request),
    );
    if (failure === 'response_lost') {
      response.destroy();
    } else {
      response.sendStatus(HTTP_STATUSES[result]);
    }
  } catch (error) {
    // A cancelled upload is not a server error.
    if (!request.readableAborted) {
      throw error;
    }
  }
}
