// @sentry/react-native cannot load outside Metro. It builds its events with
// the event builder and stack parser of @sentry/browser, which run here.
import {
  BrowserClient,
  createTransport,
  defaultStackParser,
  linkedErrorsIntegration,
  rewriteFramesIntegration,
  Scope,
} from '@sentry/browser';
import { Refusal } from '../../domain/refusal';
import { CRASH_REPORT_OPTIONS } from '../../src/services/phone/crashReportOptions';

const AMOUNT = '1 250 000';
const POSITION = '9.54712,-13.67214';
const NAME = 'Mariama';
const SIGNATURE = 'signature=c2lnbmVk';
const SIGNED_LINK = `https://functions.test/statement.pdf?${SIGNATURE}`;
const PRIVATE_TEXT = `${NAME} ${AMOUNT} ${POSITION} ${SIGNED_LINK}`;

function addHermesStack(error) {
  error.stack = `${error.name}: ${error.message}
    at saveMovement (address at index.android.bundle:1:48213)`;
  return error;
}

/** Returns the request body that the client passes to its transport. */
async function captureEnvelope(error, configureScope = () => {}) {
  const bodies = [];
  const client = new BrowserClient({
    ...CRASH_REPORT_OPTIONS,
    dsn: 'https://key@sentry.test/1',
    stackParser: defaultStackParser,
    integrations: [
      linkedErrorsIntegration(),
      rewriteFramesIntegration({
        iteratee: (frame) => ({
          ...frame,
          filename: `app:///${frame.filename}`,
        }),
      }),
    ],
    transport: (options) =>
      createTransport(options, async ({ body }) => {
        bodies.push(body);
        return { statusCode: 200 };
      }),
  });
  client.init();
  const scope = new Scope();
  scope.setClient(client);
  scope.setTags({ role: 'agent', workspaceId: 'workspace-1' });
  configureScope(scope);
  scope.captureException(error);
  await client.close();
  expect(bodies).toHaveLength(1);
  return bodies[0];
}

async function captureEvent(error, configureScope?) {
  const envelope = await captureEnvelope(error, configureScope);
  return JSON.parse(envelope.split('\n').at(-1));
}

function findPrivateValues(envelope) {
  return [AMOUNT, POSITION, NAME, SIGNATURE].filter((value) =>
    envelope.includes(value)
  );
}

describe('a crash report', () => {
  test('carries the role and the workspace id', async () => {
    const event = await captureEvent(new Error());

    expect(event.tags).toEqual({ role: 'agent', workspaceId: 'workspace-1' });
  });

  test('carries the error type and the stack', async () => {
    const event = await captureEvent(addHermesStack(new TypeError('failed')));

    expect(event.exception.values).toMatchObject([
      {
        type: 'TypeError',
        stacktrace: {
          frames: [{ function: 'saveMovement', lineno: 1, colno: 48213 }],
        },
      },
    ]);
  });

  test('carries the reason of a refusal', async () => {
    const event = await captureEvent(new Refusal('forbidden', PRIVATE_TEXT));

    expect(event.tags.refusalReason).toBe('forbidden');
  });

  test('carries the device model without the device name', async () => {
    const event = await captureEvent(new Error(), (scope) =>
      scope.setContext('device', { model: 'itel A70', name: NAME })
    );

    expect(event.contexts.device).toEqual({ model: 'itel A70' });
  });

  test('tells Sentry not to infer the IP address', async () => {
    const event = await captureEvent(new Error());

    expect(event.sdk.settings.infer_ip).toBe('never');
  });

  test.each([
    ['an error message', new Error(PRIVATE_TEXT)],
    ['an error name', Object.assign(new Error(), { name: NAME })],
    ['a cause', new Error('failed', { cause: new Error(PRIVATE_TEXT) })],
    ['a thrown string', PRIVATE_TEXT],
    ['a thrown object', { [NAME]: PRIVATE_TEXT }],
    ['refusal details', new Refusal('forbidden', '', { text: PRIVATE_TEXT })],
    [
      'a message line that parses as a stack frame',
      addHermesStack(new Error(`failed\n    at ${NAME} (${SIGNED_LINK}:1:2)`)),
    ],
  ])('omits private values in %s', async (_source, error) => {
    expect(findPrivateValues(await captureEnvelope(error))).toEqual([]);
  });

  test.each([
    ['breadcrumbs', [{ category: 'xhr', data: { url: SIGNED_LINK } }]],
    ['request', { url: SIGNED_LINK }],
    ['user', { username: NAME }],
    ['extra', { draft: PRIVATE_TEXT }],
    ['tags', { member: NAME }],
    ['contexts', { route: { params: PRIVATE_TEXT } }],
    ['transaction', PRIVATE_TEXT],
    ['message', PRIVATE_TEXT],
  ])(
    'omits private values that an integration adds to %s',
    async (field, value) => {
      const envelope = await captureEnvelope(new Error(), (scope) =>
        scope.addEventProcessor((event) => ({ ...event, [field]: value }))
      );

      expect(findPrivateValues(envelope)).toEqual([]);
    }
  );
});
