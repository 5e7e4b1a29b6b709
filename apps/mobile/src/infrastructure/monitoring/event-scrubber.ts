import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native';
import { routes } from '@oftentold/contracts';

// No pattern can recognize a name or a transcript, so the scrubber copies an allowlist of fields
// and drops all free text, exception messages included.

const HTTP_BREADCRUMB_CATEGORIES = new Set(['xhr', 'fetch', 'http']);
const KNOWN_PATH_SEGMENTS = new Set(Object.values(routes).flatMap(({ path }) => path.split('/')));

/** Drops the origin and the query, and masks each segment that no route's path contains. */
function scrubUrl(url: string): string {
  const path = url.replace(/^\w+:\/\/[^/]*/, '').replace(/[?#].*$/s, '');
  return path
    .split('/')
    .map((segment) => (KNOWN_PATH_SEGMENTS.has(segment) ? segment : '*'))
    .join('/');
}

export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb {
  const { category, level, timestamp, type, data } = breadcrumb;
  const scrubbedBreadcrumb = { category, level, timestamp, type };
  if (!data || !HTTP_BREADCRUMB_CATEGORIES.has(category ?? '')) return scrubbedBreadcrumb;
  return {
    ...scrubbedBreadcrumb,
    data: { method: data.method, status_code: data.status_code, url: scrubUrl(String(data.url)) },
  };
}

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map((frame) => ({ ...frame, vars: undefined })),
    },
  };
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { family: device?.family, model: device?.model },
    },
    exception: { values: event.exception?.values?.map(scrubException) },
    breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb),
  };
}
