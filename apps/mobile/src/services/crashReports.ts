// Configures NetInfo, which Bugsnag starts.
import './network';

import Bugsnag, { type Event } from '@bugsnag/expo';
import { isAxiosError, type AxiosError } from 'axios';

const BUGSNAG_URL = 'https://notify.bugsnag.com';
const NOTIFIER = { name: 'Bugsnag Expo', version: '57', url: 'https://github.com/bugsnag/bugsnag-expo' };
const SEND_TIMEOUT_MS = 3000;
const REPEAT_AFTER_MS = 10 * 60_000;
const MESSAGE_WITHHELD = 'The message is withheld, since it could quote health data.';

interface CrashReportSettings {
  readonly bugsnagKey: string | null;
  readonly bugsnagUrl?: string;
}

const lastReportedMs = new Map<string, number>();

/** "GET /lab-results/:id: 503". Only the path's fixed words are kept. */
function describeRequest({ config, response, code }: AxiosError): string {
  const [path = ''] = (config?.url ?? '').split('?');
  const route = path.replace(/[^/]+/g, (part) => (/^[a-z-]+$/.test(part) ? part : ':id'));
  return `${config?.method?.toUpperCase()} ${route}: ${response?.status ?? code}`;
}

/** Leaves the error's class, its place in the code, and the kind of device. */
function scrubbed(event: Event): Event {
  const cause: unknown = event.originalError;
  for (const error of event.errors) {
    // A line of the message such as "at 08:00" is parsed as a frame.
    error.stacktrace = error.stacktrace.filter(({ file }) => !error.errorMessage.includes(`${file}:`));
    error.errorMessage = isAxiosError(cause) ? describeRequest(cause) : MESSAGE_WITHHELD;
  }
  // The library gives each device a lasting id, and makes that the user's id too.
  delete event.device.id;
  event.setUser();
  if (isAxiosError(cause)) event.groupingHash = describeRequest(cause);
  return event;
}

/** Metadata is where a thrown value that isn't an error is put. */
function withoutMetadata(key: string, value: unknown): unknown {
  return key === 'metaData' ? undefined : value;
}

/** One try at Bugsnag's reporting API. The library's own delivery always keeps a failed event on the disk. */
async function sendOrDrop(event: Event, apiKey: string, url: string): Promise<void> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), SEND_TIMEOUT_MS);
  await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Bugsnag-Api-Key': apiKey,
      'Bugsnag-Payload-Version': '4',
    },
    body: JSON.stringify({ apiKey, notifier: NOTIFIER, events: [scrubbed(event)] }, withoutMetadata),
    signal: limit.signal,
  }).finally(() => clearTimeout(timer));
}

export function startCrashReports({ bugsnagKey, bugsnagUrl = BUGSNAG_URL }: CrashReportSettings): void {
  if (bugsnagKey === null) return;
  const handleCrash = ErrorUtils.getGlobalHandler();
  try {
    Bugsnag.start({
      apiKey: bugsnagKey,
      endpoints: { notify: bugsnagUrl, sessions: bugsnagUrl },
      autoTrackSessions: false,
      // Breadcrumbs hold addresses with their queries, and whatever was logged.
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      logger: null,
      async onError(event) {
        // Were this to throw, the library would deliver the event as it is.
        await sendOrDrop(event, bugsnagKey, bugsnagUrl).catch(() => undefined);
        return false;
      },
    });
  } catch {
    // Bugsnag reads the keychain as it starts, which throws on a locked iPhone. The app has to run anyway.
    ErrorUtils.setGlobalHandler(handleCrash);
  }
}

/** A request that keeps failing is reported once in a while, not at each retry. */
export function reportError(error: unknown): void {
  if (!Bugsnag.isStarted()) return;
  if (isAxiosError(error)) {
    const request = describeRequest(error);
    if (Date.now() - (lastReportedMs.get(request) ?? -Infinity) < REPEAT_AFTER_MS) return;
    lastReportedMs.set(request, Date.now());
  }
  Bugsnag.notify(error instanceof Error ? error : new Error('A value that is no error was thrown.'));
}
