/** SQLSTATEs for a failed connection, too many connections, and a stopping or starting server. */
const SQLSTATE_PATTERN = /^(08...|53300|57P0[123])$/;
const SOCKET_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EHOSTUNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
/** pg gives its own errors no code. */
const MESSAGE_PATTERN =
  /^(timeout exceeded when trying to connect|Connection terminated|Client has encountered a connection error)/;

/** Returns whether `error` is a lost or refused connection or a pool timeout, which a retry may fix. */
export function isConnectionError({ code = "", message }: NodeJS.ErrnoException): boolean {
  return (
    SQLSTATE_PATTERN.test(code) || SOCKET_CODE_PATTERN.test(code) || MESSAGE_PATTERN.test(message)
  );
}
