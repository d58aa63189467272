// Loaded this way because the app's types know nothing of Node.
const http = jest.requireActual('node:http');
const { text } = jest.requireActual('node:stream/consumers');

interface Request {
  socket: { destroy(): void };
}

/** A server on loopback that accepts everything. From then on `fetch` reaches it, and nothing else. */
export async function startHttpMock() {
  const posted: string[] = [];
  let isDropping = false;
  const server = http.createServer(async (request: Request, response: { end(): void }) => {
    if (isDropping) request.socket.destroy();
    else posted.push(await text(request));
    isDropping = false;
    response.end();
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${server.address().port}`;

  globalThis.fetch = (target, { method, body } = {}) =>
    new Promise((resolve, reject) => {
      if (target !== url) throw new Error(`Unexpected request to ${String(target)}`);
      const answer = (reply: { statusCode: number; resume(): void }) => {
        reply.resume();
        resolve({ ok: true, status: reply.statusCode, text: async () => '' } as Response);
      };
      http.request(url, { method, agent: false }, answer).on('error', reject).end(body);
    });

  return {
    url,
    posted,
    dropNextReport: () => (isDropping = true),
    isDropping: () => isDropping,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
