import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import { resolve } from 'node:path';
import { eventRoutes } from './eventRoutes';
import { packRoutes } from './packRoutes';

export interface ServerOptions {
  packDir: string;
  dataDir: string;
  /** The browser preview's files, where it is served too. */
  webDir?: string;
  isBehindProxy?: boolean;
}

/** It keeps no access log: the server is not to know who called, or when. */
export async function createTrekServer(options: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    logger: false,
    forceCloseConnections: true,
    // For a request to arrive. A download may take as long as it needs.
    requestTimeout: 60_000,
    trustProxy: options.isBehindProxy ? 'loopback, uniquelocal' : false,
  });
  await server.register(packRoutes, { packDir: resolve(options.packDir) });
  await server.register(eventRoutes, { dataDir: options.dataDir });
  const { webDir } = options;
  if (webDir) {
    await server.register(async (web) => {
      await web.register(fastifyStatic, { root: webDir, dotfiles: 'ignore' });
      web.setNotFoundHandler((request, reply) =>
        request.headers.accept?.includes('text/html')
          ? reply.sendFile('index.html')
          : reply.code(404).send(),
      );
    });
  }
  return server;
}
