import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const IPV4 = /\b(\d{1,3}\.){3}\d{1,3}\b/g;
const IPV6 = /([\da-f]{1,4}:){7}[\da-f]{1,4}|[\da-f:]{0,35}::[\da-f:]+/gi;

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: loggablePartOf },
      // Network errors put addresses in their messages, and libraries pass those on.
      hooks: { streamWrite: withoutAddresses },
    },
    destination,
  );
}

/** An error's message, followed by those of its causes. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Node reports a host whose every address failed as one error with no message.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  const message = withoutAddresses(error.message);
  return error.cause ? `${message}: ${reasonOf(error.cause)}` : message;
}

/** An error's other fields can quote a request or a row, and so a push token or a cloud cell. */
function loggablePartOf(error: unknown): { message: string; stack?: string } {
  return { message: reasonOf(error), stack: error instanceof Error ? error.stack : undefined };
}

function withoutAddresses(text: string): string {
  return text.replace(IPV4, '[address]').replace(IPV6, '[address]');
}
