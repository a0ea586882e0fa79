import { once } from 'node:events';
import { createServer } from 'node:http';
import { createKannelSender } from '../../../functions/services/kannelSender';
import { createTestNetwork } from '../../support/network';
import { expectRefusal, requestCode } from '../administration/support';

jest.mock('firebase-functions/logger');

const MESSAGE = { subject: '', text: '482913 est votre code Guinzé. 1+1 & à' };
const CREDENTIALS = { username: 'guinze', password: 'p&ss=word' };

let server;
let url;
let status;
let requests;

beforeEach(async () => {
  status = 202;
  requests = [];
  server = createServer((request, response) => {
    requests.push(new URL(request.url, url));
    // A proxy's error page can echo the request.
    response
      .writeHead(status, { Location: '/other', Connection: 'close' })
      .end(request.url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms`;
});
afterEach(() => {
  server.close();
});

function sendCode(settings = {}) {
  return createKannelSender({ ...CREDENTIALS, url, ...settings })(
    '620000002',
    MESSAGE
  );
}

test('sends the documented variables, encoded, to the international number', async () => {
  await sendCode({ url: `${url}?smsc=orange`, from: 'Guinze' });
  expect(Object.fromEntries(requests[0].searchParams)).toEqual({
    ...CREDENTIALS,
    smsc: 'orange',
    from: 'Guinze',
    to: '+224620000002',
    text: MESSAGE.text,
    charset: 'UTF-8',
  });
});

test.each([200, 302, 403, 503])(
  'HTTP %d is a failure that quotes no secret',
  async (failureStatus) => {
    status = failureStatus;
    await expect(sendCode()).rejects.toThrow(
      new Error(`Kannel answered HTTP ${failureStatus}`)
    );
    expect(requests).toHaveLength(1);
  }
);

test('a stopped gateway is a failure that quotes no secret', async () => {
  await once(server.close(), 'close');
  await expect(sendCode()).rejects.toThrow(
    new Error('Kannel request failed: ECONNREFUSED')
  );
});

test('plain HTTP is used for 127.0.0.1 alone', async () => {
  await expect(
    sendCode({ url: url.replace('127.0.0.1', 'localhost') })
  ).rejects.toThrow('https');
  expect(requests).toEqual([]);
});

test('failed deliveries are told to the member and cost no attempt', async () => {
  const network = await createTestNetwork(undefined, {
    agent: { address: '621000011' },
  });
  network.context.codeSenders = {
    sms: createKannelSender({ ...CREDENTIALS, url }),
  };
  status = 503;
  for (let attempt = 0; attempt < 6; attempt += 1) {
    await expectRefusal(
      requestCode(network, network.agent),
      'codeNotDelivered'
    );
  }
  status = 202;
  expect(await requestCode(network, network.agent)).toHaveProperty(
    'challengeId'
  );
});
