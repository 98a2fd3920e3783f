import { pino, type DestinationStream } from 'pino';

/** Leaves out the message and every other field, where mail servers and PostgreSQL quote addresses and values. */
function withoutUserData(error: Error & { code?: string }) {
  return { type: error.name, code: error.code, frames: error.stack?.match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm) };
}

/** Log an error as `{ fault }`: under pino's own key, `err`, it can lend its message to the line. */
export const createLog = (destination?: DestinationStream) =>
  pino({ serializers: { fault: withoutUserData } }, destination);
