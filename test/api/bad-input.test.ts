import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Endpoint } from '@bendline/core/api/endpoint';
import { endpoints, type EndpointName } from '@bendline/core/api/endpoints';
import { buildRequestPath } from '@bendline/core/api/request-path';
import { errorBodySchema } from '@bendline/core/schemas/common';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { dumpTables, listMediaFiles } from '../support/stored-data';
import { createTestApi } from '../support/test-api';
import { createRider } from '../support/test-rider';
import { createOwnRecords, createValidRequests } from '../support/valid-requests';

const backend = await startSharedBackend({ WRITES_PER_MINUTE: '100000' });
const [rider, otherRider] = [await createRider(backend), await createRider(backend)];
const ownIds = await createOwnRecords(rider, otherRider);
const foreignIds = await createOwnRecords(otherRider, rider);
const createNewIds = () =>
  Object.fromEntries(Object.keys(ownIds).map((recordType) => [recordType, randomUUID()]));
const validRequests = await createValidRequests(ownIds, createNewIds(), otherRider.id);
const foreignRequests = await createValidRequests(foreignIds, foreignIds, otherRider.id);

// No field of any endpoint accepts these.
const INVALID_TEXTS = ['a\0b', 'x'.repeat(5001)];
const INVALID_VALUES = [...INVALID_TEXTS, 'a\ud800', 1e308, -(2 ** 53), { a: 1 }, [[null]]];

function listEndpointNames(predicate: (endpoint: Endpoint) => unknown) {
  return Object.keys(endpoints).filter((name) => predicate(endpoints[name])) as EndpointName[];
}

function listFields(name: EndpointName) {
  return ['params', 'query', 'body'].flatMap((part) =>
    Object.keys(endpoints[name][part]?.shape ?? {}).map((field) => ({ part, field })),
  );
}

function sendWithValue(name: EndpointName, { part, field }, value: unknown) {
  const request = { ...validRequests[name] };
  // A repeated id would return the first result without storing `value`.
  if (request.body?.id) request.body = { ...request.body, id: randomUUID() };
  return rider.api.sendRequest(name, { ...request, [part]: { ...request[part], [field]: value } });
}

function sendRawBody(name: EndpointName, contentType: string, body: string) {
  const { method, path } = endpoints[name];
  return fetch(backend.url + buildRequestPath(path, validRequests[name].params), {
    method: method.toUpperCase(),
    headers: { Authorization: `Bearer ${rider.token}`, 'Content-Type': contentType },
    body,
  });
}

async function expectError(response: Response, expectedStatus: number, label?: string) {
  expect(response.status, label).toBe(expectedStatus);
  errorBodySchema.parse(await response.json());
}

async function readStoredData() {
  const { rate_limits: _requestCounts, ...tables } = await dumpTables(backend);
  return { tables, files: await listMediaFiles(backend) };
}

const inputEndpointNames = listEndpointNames(({ params, query, body }) => params ?? query ?? body);
const initialData = await readStoredData();

describe('leaves stored data unchanged', () => {
  afterEach(async () => expect(await readStoredData()).toEqual(initialData));

  test.each(listEndpointNames(({ isPublic }) => !isPublic))('%s rejects an unknown token', async (name) => {
    await expectError(
      await createTestApi(backend.url, 'unknown').sendRequest(name, validRequests[name]),
      401,
    );
  });

  test.each([{ scope: 'x' }, { cursor: 'x' }])(
    'the feed rejects an unknown token before %o',
    async (query) => {
      await expectError(await createTestApi(backend.url, 'unknown').sendRequest('getFeed', { query }), 401);
    },
  );

  test.each(inputEndpointNames)('%s rejects invalid values in each field', async (name) => {
    for (const target of listFields(name)) {
      for (const value of target.part === 'body' ? INVALID_VALUES : INVALID_TEXTS) {
        await expectError(await sendWithValue(name, target, value), 400, target.field);
      }
    }
  });

  test.each(
    inputEndpointNames.filter((name) => !isDeepStrictEqual(validRequests[name], foreignRequests[name])),
  )("%s returns nothing for another rider's ids", async (name) => {
    for (const { part, field } of listFields(name)) {
      const foreignValue = foreignRequests[name][part]?.[field];
      if (isDeepStrictEqual(foreignValue, validRequests[name][part]?.[field])) continue;
      expect((await sendWithValue(name, { part, field }, foreignValue)).status, field).toBeOneOf([
        204, 400, 404,
      ]);
    }
  });

  describe.each(listEndpointNames(({ body, isMultipart }) => body && !isMultipart))('%s', (name) => {
    test('rejects malformed JSON', async () => {
      for (const body of ['{"id":', '[]', 'null', 'title=x', '['.repeat(50_000)]) {
        await expectError(await sendRawBody(name, 'application/json', body), 400);
      }
    });

    test('rejects an oversize body', async () => {
      const body = ' '.repeat((endpoints[name].maxBodyBytes ?? 65_536) + 1);
      await expectError(await sendRawBody(name, 'application/json', body), 413);
    });
  });

  const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nbytes\r\n';
  test.each([
    ['no boundary', 'multipart/form-data', FILE_PART],
    ['a truncated part', 'multipart/form-data; boundary=b', FILE_PART],
    ['a malformed header', 'multipart/form-data; boundary=b', '--b\r\n no header\r\n\r\n\r\n--b--'],
    ['two files', 'multipart/form-data; boundary=b', `${FILE_PART}${FILE_PART}--b--`],
    ['no parts', 'multipart/form-data; boundary=b', '--b--'],
    ['a JSON body', 'application/json', '{}'],
  ])('uploadImage rejects %s', async (_description, contentType, body) => {
    await expectError(await sendRawBody('uploadImage', contentType, body), 400);
  });
});

test('the unmodified requests succeed, except for the guessed code', async () => {
  const sender = await createRider(backend);
  const requests = await createValidRequests(await createOwnRecords(sender, rider), createNewIds(), rider.id);
  const failedNames = [];
  for (const [name, request] of Object.entries(requests)) {
    if (!(await sender.api.sendRequest(name, request)).ok) failedNames.push(name);
  }
  expect(failedNames).toEqual(['verifySignInCode']);
});

const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.integer(),
  fc.uuid(),
  fc
    .date({ min: new Date('1969'), max: new Date('2201'), noInvalidDate: true })
    .map((date) => date.toISOString()),
  fc.tuple(fc.maxSafeInteger(), fc.uuid()).map((cursorKeys) => cursorKeys.join('_')),
);

test.each(inputEndpointNames)('%s never returns a 5xx for seeded arbitrary values', async (name) => {
  for (const [index, target] of listFields(name).entries()) {
    const seed = inputEndpointNames.indexOf(name) * 100 + index;
    for (const value of fc.sample(arbitraryValue, { seed, numRuns: 10 })) {
      const isJsonField = target.part === 'body' && !endpoints[name].isMultipart;
      const response = await sendWithValue(
        name,
        target,
        isJsonField || typeof value === 'string' ? value : JSON.stringify(value),
      );
      expect(response.status, `${target.field}: ${JSON.stringify(value)}`).toBeLessThan(500);
    }
  }
});
