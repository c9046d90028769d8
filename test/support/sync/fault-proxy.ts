import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Mutex } from 'async-mutex';

/** Forwards one request at a time to `apiUrl`. Each consumes the next entry of `faults`, as in the model network. */
export async function startFaultProxy(apiUrl, faults) {
  const mutex = new Mutex();
  const replies = [];

  async function handleRequest(request, response) {
    const body = await buffer(request);
    const fault = faults.shift();
    if (fault === 'unreachable') return response.destroy();
    if (fault === 'loginPage') return response.end('<html>Sign in to the hotel Wi-Fi</html>');
    if (typeof fault === 'number')
      return response.writeHead(fault).end(JSON.stringify({ code: 'test', message: `Status ${fault}` }));

    const { authorization, 'content-type': contentType } = request.headers;
    const reply = await fetch(apiUrl + request.url, {
      method: request.method,
      headers: body.length > 0 ? { authorization, 'content-type': contentType } : { authorization },
      body: body.length > 0 ? body : undefined,
    });
    const replyText = await reply.text();
    replies.push(replyText);
    if (fault === 'lostReply' || fault === 'timeout') return response.destroy();
    return response.writeHead(reply.status).end(replyText);
  }

  const server = createServer((request, response) =>
    mutex.runExclusive(() => handleRequest(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    replies,
    async stopProxy() {
      await mutex.waitForUnlock();
      server.close().closeAllConnections();
    },
  };
}
