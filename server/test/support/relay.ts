import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Passes connections on to a test's database, until `silence` leaves those that are open with nobody listening. */
export async function startRelay(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const open: Socket[] = [];
  const silenced: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(Number(port), hostname);
    for (const socket of [near, far]) open.push(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${(relay.address() as AddressInfo).port}` }).href,
    silence: () => silenced.push(...open.splice(0).map((socket) => socket.unpipe())),
    cutSilenced: async () => silenced.forEach((socket) => socket.destroy()),
    close: () => void relay.close(),
  };
}
