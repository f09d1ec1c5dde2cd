import express from 'express';
import { once } from 'node:events';
import { afterAll, expect, it } from 'vitest';
import { createCloudFunctions } from '../createCloudFunctions';

const { callables } = createCloudFunctions(() => ({
  callables: [
    { name: 'updateProfile', call: async () => ({}) },
    { name: 'exportMyData', call: async () => ({ json: 'a'.repeat(20_000) }) },
  ],
}));
const server = express()
  .post('/:name', express.json({ limit: '1mb' }), (request, response) =>
    callables[request.params.name](request, response),
  )
  .listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => void server.close());

function sendRequest(name: string, dataJson: string) {
  return fetch(`http://127.0.0.1:${server.address().port}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"data":${dataJson}}`,
  });
}

async function postData(name: string, dataJson: string) {
  const response = await sendRequest(name, dataJson);
  return { status: response.status, ...(await response.json()) };
}

function nestArrays(depth: number): string {
  return '['.repeat(depth) + ']'.repeat(depth);
}

it('refuses an unknown @type at every callable', async () => {
  const names = Object.keys(callables);

  const responses = await Promise.all(names.map((name) => postData(name, '{"@type":"unknown"}')));

  expect(names.filter((_, index) => responses[index].status !== 400)).toEqual([]);
});

it.each([
  ['an unknown @type in an array', '{"a":[{"@type":"unknown"}]}', '"@type"'],
  ['an unknown @type under __proto__', '{"__proto__":{"@type":"unknown"}}', '"@type"'],
  ['an integer without a value', '{"@type":"type.googleapis.com/google.protobuf.Int64Value"}', '"@type"'],
  ['33 levels', nestArrays(33), 'more than 32 levels'],
  ['enough levels to overflow the stack', nestArrays(100_000), 'more than 32 levels'],
])('refuses %s and names the cause', async (_label, dataJson, cause) => {
  expect(await postData('updateProfile', dataJson)).toMatchObject({
    status: 400,
    error: { message: expect.stringContaining(cause), details: { code: 'invalid-request' } },
  });
});

it('passes 32 levels to the handler', async () => {
  expect(await postData('updateProfile', nestArrays(32))).toEqual({ status: 200, result: {} });
});

it('does not inspect the parts of a body that the SDK never decodes', async () => {
  const response = await postData('updateProfile', '{},"other":{"@type":"unknown"}');

  expect(response).toMatchObject({ status: 400, error: { message: 'Bad Request' } });
});

it('compresses a large response', async () => {
  expect((await sendRequest('exportMyData', '{}')).headers.get('content-encoding')).toBe('gzip');
});
