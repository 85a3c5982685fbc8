import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The network between a phone and the server at `serverUrl`, which a test can spoil. */
export async function startLink(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const connections = new Set();
  let refuses;
  let refusal;

  const relay = createServer(phone => {
    phone.on('error', () => {});
    phone.once('data', head => {
      const [request] = String(head).split(' HTTP');
      link.requests.push(request);
      if (refuses?.(request)) return phone.end(refusal);
      const server = connect(port, hostname).on('error', () => phone.destroy());
      const connection = { phone, server, isLive: request === 'GET /live' };
      connections.add(connection);
      phone.on('close', () => connections.delete(connection) && server.destroy());
      server.write(head);
      phone.pipe(server).pipe(phone);
      server.on('data', data => {
        if (data.includes('{"type":"ready"}')) connection.requestsBefore = link.requests.length;
      });
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const sockets = () => [...connections].filter(({ isLive }) => isLive);
  const link = {
    url: `http://127.0.0.1:${relay.address().port}`,
    /** Such as `GET /health`, oldest first. */
    requests: [],
    /** A socket has been greeted, and the app has then asked for what it missed. */
    isHearing: () =>
      sockets().some(({ requestsBefore = Infinity }) =>
        link.requests.slice(requestsBefore).some(request => request.includes('stage=unfinished')),
      ),
    socketCount: () => sockets().length,
    dropSockets: () => sockets().forEach(({ phone }) => phone.destroy()),
    /** They stay open, and carry nothing. */
    silenceSockets: () => sockets().forEach(({ server }) => server.unpipe().resume()),
    /** With a `status` it answers as a proxy does, and without one it hangs up. */
    refuse(which, status) {
      refuses = which;
      refusal = status && `HTTP/1.1 ${status}\r\ncontent-length: 0\r\n\r\n`;
    },
    cut() {
      link.refuse(() => true);
      connections.forEach(({ phone }) => phone.destroy());
    },
    mend: () => link.refuse(undefined),
    close() {
      link.cut();
      relay.close();
    },
  };
  return link;
}
