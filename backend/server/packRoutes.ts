import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The manifest and the pack files, and nothing else that may lie in or near their folder. */
export async function packRoutes(
  server: FastifyInstance,
  { packDir }: { packDir: string },
): Promise<void> {
  await server.register(fastifyStatic, { root: packDir, serve: false, cacheControl: false });
  server.get('/manifest.json', (_, reply) =>
    reply.header('cache-control', 'no-cache').sendFile('manifest.json'),
  );
  server.get<{ Params: { name: string } }>('/:name(^[\\w-]+).zip', (request, reply) =>
    reply.sendFile(`${request.params.name}.zip`, {
      cacheControl: true,
      immutable: true,
      maxAge: '1y',
    }),
  );
}
