import cors from 'cors';
import { Router } from 'express';

import type { Clock } from 'services/clock/Clock';

import type { ObjectStore } from './ObjectStore';
import { receiveUpload } from './receiveUpload';
import type { UploadConditions } from './UploadConditions';
import { verifySignedUrl } from './verifySignedUrl';

/** The requests that the app sends to signed URLs. */
export function createSignedUrlRouter(
  objects: ObjectStore,
  conditions: UploadConditions,
  clock: Clock,
): Router {
  const router = Router();
  router.use(cors());

  router.use((request, response, next) => {
    const result = verifySignedUrl(request, clock.now());
    if (result === 'invalid') {
      response.status(403).send('SignatureDoesNotMatch');
    } else if (result === 'expired') {
      response.status(400).send('ExpiredToken');
    } else {
      next();
    }
  });

  router.put('/*segments', (request, response) =>
    receiveUpload(request, response, {
      objects,
      objectName: request.params.segments.join('/'),
      conditions,
    }),
  );

  router.get('/*segments', async (request, response) => {
    const objectName = request.params.segments.join('/');
    if (!objects.hasObject(objectName)) {
      response.status(404).send('NoSuchKey');
      return;
    }
    response
      .type(await objects.readContentType(objectName))
      .sendFile(objects.getFilePath(objectName), { dotfiles: 'allow' });
  });

  return router;
}
