import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface DatabaseProxy {
  /** The database's address through the proxy. */
  url: string;
  /** Drops every connection, and new ones at once. */
  cut(): void;
  /** Leaves connections open but passes nothing on, as a lost network does. */
  hang(): void;
  /** Lets new connections through. Those that hang stay so. */
  mend(): void;
  close(): void;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  let state: 'open' | 'cut' | 'hung' = 'open';

  const track = (socket: Socket): Socket => {
    sockets.push(socket);
    return socket.on('error', () => {});
  };
  const server = createServer(client => {
    track(client);
    if (state === 'open') {
      client.pipe(track(connect(target))).pipe(client);
    } else if (state === 'cut') {
      client.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    cut() {
      state = 'cut';
      sockets.forEach(socket => socket.destroy());
    },
    hang() {
      state = 'hung';
      sockets.forEach(socket => socket.unpipe());
    },
    mend() {
      state = 'open';
    },
    close() {
      sockets.forEach(socket => socket.destroy());
      server.close();
    },
  };
}
