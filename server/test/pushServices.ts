import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';

import { generate } from 'selfsigned';

import { startStandIn } from '../../dev/server/standIns/loopback';

// Stand-ins for APNs and FCM, written from Apple's and Google's documents. Each checks the
// signature of its credentials, lists what it took in `received`, and lets `answer` refuse a token.

const APPLE_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const GOOGLE_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });
const FCM_SEND_PATH = 'v1/projects/sighting-test/messages:send';
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export const APNS_CREDENTIALS = {
  APNS_KEY: pemOf(APPLE_KEYS),
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_TOPIC: 'org.example.sighting',
};

export const SERVICE_ACCOUNT = {
  project_id: 'sighting-test',
  client_email: 'push@sighting-test.example',
  private_key: pemOf(GOOGLE_KEYS),
  token_uri: 'https://oauth.example/token',
};

export function pemOf({ privateKey }) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

export async function startApns() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: 'localhost' }] }],
  });
  const apns = { certificate: cert, attempts: 0, received: [], answer: () => null };
  const goodAuthorizations = new Set();

  function refusalOf({ authorization, 'apns-topic': topic }) {
    if (!goodAuthorizations.has(authorization)) {
      const claims = verifiedClaims(authorization.replace('bearer ', ''), APPLE_KEYS);
      if (claims?.iss !== APNS_CREDENTIALS.APNS_TEAM_ID) return [403, 'InvalidProviderToken'];
      goodAuthorizations.add(authorization);
    }
    return topic === APNS_CREDENTIALS.APNS_TOPIC ? null : [400, 'DeviceTokenNotForTopic'];
  }

  async function respond(request, response) {
    const { headers } = request;
    const token = request.url.replace('/3/device/', '');
    const payload = await json(request);
    apns.attempts++;
    const [status, reason] = refusalOf(headers) ?? (await apns.answer(token)) ?? [200];
    if (status === 200) apns.received.push({ token, headers, payload });
    response.writeHead(status).end(reason && JSON.stringify({ reason }));
  }

  const server = createSecureServer({ cert, key }, (request, response) => {
    respond(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(apns, {
    settings: { ...APNS_CREDENTIALS, APNS_URL: `https://localhost:${server.address().port}` },
    close: () => server.close(),
  });
}

export async function startFcm() {
  const fcm = { received: [], answer: () => null };

  const { urls, close } = await startStandIn({
    token({ body }) {
      const claims = verifiedClaims(new URLSearchParams(body).get('assertion'), GOOGLE_KEYS);
      if (claims?.scope !== FCM_SCOPE) return jsonReply(400, { error: 'invalid_grant' });
      return jsonReply(200, { access_token: 'access-token', expires_in: 3600 });
    },
    async [FCM_SEND_PATH]({ headers, body }) {
      if (headers.authorization !== 'Bearer access-token') return fcmError(401);
      const { message } = JSON.parse(body);
      const refusal = await fcm.answer(message.token);
      if (!refusal) fcm.received.push(message);
      return refusal ?? jsonReply(200, { name: 'projects/sighting-test/messages/1' });
    },
  });
  const settings = {
    FCM_URL: new URL(urls.token).origin,
    FCM_SERVICE_ACCOUNT: JSON.stringify({ ...SERVICE_ACCOUNT, token_uri: urls.token }),
  };
  return Object.assign(fcm, { settings, close });
}

export function fcmError(code, errorCode, field) {
  const details = [
    errorCode && { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    field && { '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] },
  ];
  return jsonReply(code, { error: { code, message: 'Refused', details: details.filter(Boolean) } });
}

function jsonReply(status, value) {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) };
}

function verifiedClaims(jwt, { publicKey }) {
  const [header, claims, signature] = jwt.split('.');
  const isGenuine = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key: publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isGenuine ? JSON.parse(Buffer.from(claims, 'base64url')) : null;
}
