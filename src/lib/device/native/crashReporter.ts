import Bugsnag, { type Client, type Event } from '@bugsnag/expo';
import axios from 'axios';

import type { CrashReporter } from '../system';

const DEFAULT_ENDPOINT = 'https://notify.bugsnag.com';
// A fatal error terminates the app only after the delivery ends.
const DELIVERY_TIMEOUT_MS = 3000;
// Bugsnag fills an absent user id or client IP with the sender's IP address.
const REDACTED = '[REDACTED]';

export interface CrashReporterOptions {
  /** Without a key, Bugsnag is not started. */
  apiKey: string | undefined;
  endpoint: string | undefined;
}

/**
 * Returns the allowlisted fields of `event` in the format of Bugsnag's Error Reporting API. Error
 * messages and metadata are omitted, because they can quote a file name, a link or a response.
 */
function buildReportEvent(event: Event, userId: string | null): object {
  const { manufacturer, model, osName, osVersion, runtimeVersions, time } = event.device;
  return {
    exceptions: event.errors.map(({ errorClass, type, stacktrace }) => ({
      errorClass,
      type,
      stacktrace,
    })),
    severity: event.severity,
    unhandled: event.unhandled,
    app: event.app,
    device: { manufacturer, model, osName, osVersion, runtimeVersions, time },
    user: { id: userId ?? REDACTED },
    request: { clientIp: REDACTED },
  };
}

function startClient(apiKey: string, onError: (event: Event) => Promise<false>): Client | null {
  try {
    return Bugsnag.createClient({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
      onError,
    });
  } catch {
    // The library reads the keystore while it starts. A failure there must not stop the launch.
    return null;
  }
}

export function createCrashReporter({ apiKey, endpoint }: CrashReporterOptions): CrashReporter {
  let currentUserId: string | null = null;

  // The library's delivery stores an undelivered report and has no option to drop it. So this
  // callback makes the only attempt, and returns false to cancel that delivery.
  async function deliverOnce(event: Event): Promise<false> {
    const payload = {
      notifier: { name: 'Behalfly', version: event.app.version, url: 'https://www.bugsnag.com' },
      events: [buildReportEvent(event, currentUserId)],
    };
    const headers = { 'Bugsnag-Api-Key': apiKey, 'Bugsnag-Payload-Version': '4' };
    await Promise.allSettled([
      axios.post(endpoint || DEFAULT_ENDPOINT, payload, { headers, timeout: DELIVERY_TIMEOUT_MS }),
    ]);
    return false;
  }

  const client = apiKey ? startClient(apiKey, deliverOnce) : null;

  return {
    setUserId(userId) {
      currentUserId = userId;
    },
    reportError: (error) => client?.notify(error),
  };
}
