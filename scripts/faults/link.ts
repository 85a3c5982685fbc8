import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A fixed loopback address that leads to a port, as a DNS name or a floating IP leads to a host. */
export async function openLink(firstPort: number) {
  let target: number | null = firstPort;
  const sockets = new Set<Socket>();
  const peers = new Map<Socket, Socket>();

  function keep(socket: Socket): Socket {
    sockets.add(socket.setNoDelay());
    return socket
      .on('error', () => peers.get(socket)?.destroy())
      .on('close', () => [sockets, peers].forEach(kept => kept.delete(socket)));
  }

  const listener = createServer(near => {
    keep(near);
    if (target) {
      const far = keep(connect(target, '127.0.0.1'));
      peers.set(near, far).set(far, near);
      near.pipe(far).pipe(near);
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    /** As when a host loses power: no connection is told, and none is ever answered again. */
    fallSilent() {
      target = null;
      sockets.forEach(socket => socket.unpipe());
      peers.clear();
    },
    /** For new connections only. */
    leadTo(port: number) {
      target = port;
    },
    remove() {
      listener.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
