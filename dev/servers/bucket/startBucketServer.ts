import express from 'express';

import type { Clock } from 'services/clock/Clock';

import { createTempDirectory, removeDirectory } from '../../tempDirectory';
import { listenOnLoopback, type LoopbackServer } from '../listen';
import { createJsonApiRouter } from './createJsonApiRouter';
import { createSignedUrlRouter } from './createSignedUrlRouter';
import { ObjectStore } from './ObjectStore';
import type { UploadConditions } from './UploadConditions';

interface BucketServerOptions {
  /** Defaults to an ephemeral port. */
  port?: number;
  /** Defaults to a temporary directory, which `close` removes. */
  directory?: string;
  /** Decides whether a signed URL has expired. */
  clock?: Clock;
}

export interface BucketServer extends LoopbackServer {
  listObjectNames(prefix?: string): Promise<string[]>;
  setUploadConditions(changes: Partial<UploadConditions>): void;
}

/** Serves one Cloud Storage bucket, under any name, from a directory. */
export async function startBucketServer(
  options: BucketServerOptions = {},
): Promise<BucketServer> {
  const {
    port,
    directory = createTempDirectory('bucket'),
    clock = Date,
  } = options;
  const objects = new ObjectStore(directory);
  const conditions: UploadConditions = { failure: null, bytesPerSecond: null };
  const app = express()
    .use('/storage/v1/b/:bucket', createJsonApiRouter(objects))
    .use('/:bucket', createSignedUrlRouter(objects, conditions, clock));
  const server = await listenOnLoopback(app, port);

  return {
    ...server,
    listObjectNames: (prefix = '') => objects.listObjectNames(prefix),
    setUploadConditions(changes) {
      Object.assign(conditions, changes);
    },
    async close() {
      await server.close();
      if (options.directory === undefined) {
        await removeDirectory(directory);
      }
    },
  };
}
