import { Router } from 'express';

import type { ObjectStore } from './ObjectStore';

/** The part of Cloud Storage's JSON API that the bucket adapter uses. */
export function createJsonApiRouter(objects: ObjectStore): Router {
  const router = Router();

  router.get('/o', async (request, response) => {
    const names = await objects.listObjectNames(
      String(request.query.prefix ?? ''),
    );
    response.json({ items: names.map(name => ({ name })) });
  });

  router
    .route('/o/:name')
    .all((request, response, next) => {
      if (objects.hasObject(request.params.name)) {
        next();
      } else {
        response
          .status(404)
          .json({ error: { code: 404, message: 'No such object' } });
      }
    })
    .get((request, response) => {
      const { name } = request.params;
      if (request.query.alt === 'media') {
        response.sendFile(objects.getFilePath(name), { dotfiles: 'allow' });
      } else {
        response.json({ name });
      }
    })
    .delete(async (request, response) => {
      await objects.deleteObject(request.params.name);
      response.sendStatus(204);
    });

  return router;
}
