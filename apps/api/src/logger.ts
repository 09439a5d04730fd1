import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

/** Omits the message and every detail field, because drivers and parsers quote their input there. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split("\n").length;
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    constraint: "constraint" in error ? error.constraint : undefined,
    stack: error.stack?.split("\n").slice(messageLineCount).join("\n"),
  };
}

/** Writes JSON lines to `destination`, or to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
