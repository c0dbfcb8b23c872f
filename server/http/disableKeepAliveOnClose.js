/** Without this, a request in progress at shutdown keeps the server open until its keep-alive timeout. */
export function disableKeepAliveOnClose(server) {
  let isClosing = false;
  server.addHook('preClose', done => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (request, reply, payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
