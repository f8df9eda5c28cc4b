export const SCREEN_BREADCRUMB_CATEGORY = "screen";

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const SCRIPT_NAME_PATTERN = /^app:\/\/\/[\w.-]+\.(js|bundle|jsbundle)$/;

// A stack trace starts with the error's message, and the parser turns message lines that look like frames into frames.
// So a frame keeps only its position in the app's script; the source map restores the function name.
function scrubFrames(frames = []) {
  return frames
    .filter((frame) => SCRIPT_NAME_PATTERN.test(frame.filename) && Number.isInteger(frame.lineno))
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

function scrubException({ type, stacktrace, mechanism }) {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : "Error",
    stacktrace: { frames: scrubFrames(stacktrace?.frames) },
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Rebuilds a Sentry event from an allowlist. Messages are dropped, because file errors quote the customer's name. */
export function scrubEvent({
  event_id,
  timestamp,
  platform,
  level,
  release,
  dist,
  environment,
  exception,
  breadcrumbs = [],
}) {
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    exception: { values: (exception?.values ?? []).map(scrubException) },
    breadcrumbs: breadcrumbs
      .filter(({ category }) => category === SCREEN_BREADCRUMB_CATEGORY)
      .map((breadcrumb) => ({
        category: breadcrumb.category,
        message: breadcrumb.message,
        timestamp: breadcrumb.timestamp,
      })),
  };
}
