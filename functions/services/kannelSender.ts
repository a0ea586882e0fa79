import type { CodeSender } from './codeSender';

const REQUEST_TIMEOUT_MS = 10_000;
const COUNTRY_PREFIX = '+224';
// Kannel's status for both "Accepted for delivery" and "Queued for later delivery".
const ACCEPTED_STATUS = 202;

export interface KannelSettings {
  /** The `sendsms` endpoint. Its own query parameters, such as `smsc`, are kept. */
  url: string;
  username: string;
  password: string;
  /** Defaults to the gateway's `global-sender`. */
  from?: string;
}

function parseEndpoint(text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:' && url?.hostname !== '127.0.0.1') {
    throw new Error('kannel.url must be an https URL, or be on 127.0.0.1');
  }
  return url;
}

/** The request's URL holds the password and the code, so no error quotes it. */
export function createKannelSender({
  url: endpoint,
  username,
  password,
  from,
}: KannelSettings): CodeSender {
  return async (nationalNumber, { text }) => {
    const url = parseEndpoint(endpoint);
    const parameters = {
      username,
      password,
      ...(from !== undefined && { from }),
      to: COUNTRY_PREFIX + nationalNumber,
      text,
      charset: 'UTF-8',
    };
    for (const [name, value] of Object.entries(parameters)) {
      url.searchParams.set(name, value);
    }
    const response = await fetch(url, {
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((error: Error & { cause?: { code?: string } }) => {
      throw new Error(
        `Kannel request failed: ${error.cause?.code ?? error.name}`
      );
    });
    await response.body?.cancel();
    if (response.status !== ACCEPTED_STATUS) {
      throw new Error(`Kannel answered HTTP ${response.status}`);
    }
  };
}
