import type { FastifyInstance } from 'fastify';

/** 2 MB a second, which few phones could outrun. */
const BYTES_PER_MS = 2000;

/**
 * A browser reads the answer only once it has sent its whole body, so a refused upload must still
 * be taken in. Left to Node.js, that goes as fast as the sender can, and takes the processor.
 */
export function discardUnreadBodiesSlowly(fastify: FastifyInstance): void {
  // Between two pipelined requests, Node.js resumes a socket and pauses it again in one tick. Its
  // HTTP server hears those events in the wrong order, and would read the whole body into memory.
  fastify.server.on('connection', socket =>
    socket.on('resume', () => socket.isPaused() && socket.emit('pause')),
  );
  fastify.addHook('onSend', ({ raw: body }, _reply, _payload, done) => {
    if (!body.complete && body.readableFlowing === null) {
      body.on('data', (chunk: Buffer) => {
        body.pause();
        setTimeout(() => body.resume(), chunk.length / BYTES_PER_MS);
      });
    }
    done();
  });
}
