import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

const ERROR_CLASS_NAME = /^[A-Za-z]*(Error|Exception)$/;
const FUNCTION_NAME = /^[\w$.<>?]+$/;
// The iOS bundle, the Android bundle, or a web chunk with its content hash.
const BUNDLE_FILE_NAME =
  /(?:^|[/ ])(main\.jsbundle|index\.android\.bundle|[\w-]+-[\da-f]{32}\.js)$/;

/**
 * Builds the outgoing event from an allow-list. Error messages, URLs and context can all hold a
 * name, an amount or an id, so only the error's class and its positions in the bundle are copied.
 */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: "javascript",
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

function scrubException({ type, stacktrace }: Exception): Exception {
  return {
    type: type?.match(ERROR_CLASS_NAME)?.[0] ?? "Error",
    stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) },
  };
}

// The stack parser also turns page URLs and lines of a multi-line message into frames.
function scrubFrame(frame: StackFrame): StackFrame[] {
  const bundleFileName = frame.filename?.match(BUNDLE_FILE_NAME)?.[1];
  if (bundleFileName === undefined || frame.colno === undefined) return [];

  // Hermes reports a zero-based bytecode offset, and Sentry expects a one-based column.
  const isHermesFrame = !bundleFileName.endsWith(".js");
  return [
    {
      filename: `app:///${bundleFileName}`,
      function: frame.function?.match(FUNCTION_NAME)?.[0],
      lineno: frame.lineno,
      colno: isHermesFrame ? frame.colno + 1 : frame.colno,
    },
  ];
}
