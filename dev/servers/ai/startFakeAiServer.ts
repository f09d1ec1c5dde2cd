import { DRAFT_TASK_NAME, type DraftInput } from '@lanyard/functions/src/ai/draftTask';
import {
  TRANSLATION_TASK_NAME,
  type TranslationInput,
  type TranslationOutput,
} from '@lanyard/functions/src/ai/translationTask';
import express from 'express';
import { startHttpServer, type ListenOptions } from '../localServer';
import { buildFakeDraft } from './buildFakeDraft';

const MAX_RECORDED_REQUEST_COUNT = 20;

export interface ChatRequest {
  model: string;
  messages: { role: string; content: string }[];
  response_format: { json_schema: { name: string } };
}

/** What a test makes the server answer once, instead of its rule-based output. */
export type ScriptedReply =
  { content: string } | { refusal: string } | { status: number; headers?: Record<string, string> };

function buildFakeTranslation({ targetLanguage, texts }: TranslationInput): TranslationOutput {
  return {
    texts: texts.map(({ index, text }) => ({ index, text: `[${targetLanguage}, untranslated] ${text}` })),
  };
}

function buildReply({ messages, response_format }: ChatRequest): ScriptedReply {
  const input: unknown = JSON.parse(messages.at(-1)?.content ?? 'null');
  switch (response_format.json_schema.name) {
    case DRAFT_TASK_NAME:
      return { content: JSON.stringify(buildFakeDraft(input as DraftInput)) };
    case TRANSLATION_TASK_NAME:
      return { content: JSON.stringify(buildFakeTranslation(input as TranslationInput)) };
    default:
      return { status: 400 };
  }
}

/** Starts a chat-completions server that answers by rule, without a model. */
export async function startFakeAiServer(options: ListenOptions) {
  const requests: ChatRequest[] = [];
  const scriptedReplies: ScriptedReply[] = [];

  const app = express().post('/v1/chat/completions', express.json({ limit: '5mb' }), (request, response) => {
    const chatRequest = request.body as ChatRequest;
    if (requests.push(chatRequest) > MAX_RECORDED_REQUEST_COUNT) requests.shift();

    const reply = scriptedReplies.shift() ?? buildReply(chatRequest);
    if ('status' in reply) {
      response
        .status(reply.status)
        .set(reply.headers)
        .json({ error: { message: `status ${reply.status}` } });
      return;
    }
    const message = { role: 'assistant', content: null, refusal: null, ...reply };
    response.json({
      id: 'chatcmpl-fake',
      object: 'chat.completion',
      model: chatRequest.model,
      choices: [{ index: 0, message, finish_reason: 'stop' }],
    });
  });

  return {
    ...(await startHttpServer(options, app)),
    /** The latest requests, oldest first. */
    requests,
    scriptReplies: (...replies: ScriptedReply[]) => void scriptedReplies.push(...replies),
  };
}
