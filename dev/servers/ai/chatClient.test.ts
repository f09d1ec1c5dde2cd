import { startFakeAiServer, type ScriptedReply } from './startFakeAiServer';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { runChatTask } from '@lanyard/functions/src/ai/chatClient';
import { createTranslationTask } from '@lanyard/functions/src/ai/translationTask';

const task = createTranslationTask({
  sourceLanguage: 'English',
  targetLanguage: 'Tongan',
  texts: [{ index: 0, text: 'Stop' }],
});
const VALID_OUTPUT = { texts: [{ index: 0, text: '[Tongan, untranslated] Stop' }] };

let server: Awaited<ReturnType<typeof startFakeAiServer>>;
beforeEach(async () => {
  server = await startFakeAiServer({ host: '127.0.0.1', port: 0 });
});
afterEach(() => server.stop());

function runTask(timeoutMs?: number) {
  return runChatTask(
    { baseUrl: `${server.url}/v1`, model: 'test-model', apiKey: 'test-key', timeoutMs },
    task,
  );
}

const RETRIED_FAILURES: [string, ScriptedReply, string][] = [
  ['malformed JSON', { content: '{"texts": [' }, 'invalid-output'],
  [
    'oversize output',
    { content: JSON.stringify({ texts: [{ index: 0, text: 'x'.repeat(600_000) }] }) },
    'invalid-output',
  ],
  ['status 429', { status: 429 }, 'provider-error'],
  ['status 500', { status: 500 }, 'provider-error'],
];

it('asks for the model in the settings', async () => {
  await runTask();

  expect(server.requests.map((request) => request.model)).toEqual(['test-model']);
});

it.each(RETRIED_FAILURES)('recovers from %s', async (_, reply) => {
  server.scriptReplies(reply);

  expect(await runTask()).toEqual(VALID_OUTPUT);
});

it.each(RETRIED_FAILURES)('fails after three attempts with %s', async (_, reply, reason) => {
  server.scriptReplies(reply, reply, reply);

  await expect(runTask()).rejects.toMatchObject({ code: 'ai-failed', parameters: { reason } });
});

it('tells the model why its output was rejected', async () => {
  server.scriptReplies({ content: JSON.stringify({ texts: [{ index: 4, text: 'Tuʻu' }] }) });

  await runTask();

  expect(server.requests[1]?.messages[0]?.content).toContain('texts must keep their index and order');
});

it.each<[string, ScriptedReply, string]>([
  ['a refusal', { refusal: 'I cannot help with that.' }, 'refusal'],
  ['status 401', { status: 401 }, 'provider-error'],
  ['a Retry-After past the deadline', { status: 429, headers: { 'retry-after': '120' } }, 'provider-error'],
])('does not retry %s', async (_, reply, reason) => {
  server.scriptReplies(reply);

  await expect(runTask()).rejects.toMatchObject({ code: 'ai-failed', parameters: { reason } });
});

it('fails at the deadline when the server stalls', async () => {
  await server.setFault('stall');

  await expect(runTask(200)).rejects.toMatchObject({ code: 'ai-failed', parameters: { reason: 'timeout' } });
});
