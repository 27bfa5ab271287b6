import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

interface TestServer {
  readonly origin: string;
  readonly requestPaths: readonly string[];
  close(): Promise<void>;
}

/** Listens on an ephemeral loopback port. */
export async function startTestServer(handleRequest: RequestListener): Promise<TestServer> {
  const requestPaths: string[] = [];
  const server = createServer((request, response) => {
    requestPaths.push(request.url ?? '');
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://127.0.0.1:${port}`,
    requestPaths,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
