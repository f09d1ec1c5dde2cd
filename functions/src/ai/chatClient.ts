import { AI_TIMEOUT_MS } from '@lanyard/domain/api/ai';
import { ApiError } from '@lanyard/domain/api/callable';
import { setTimeout as delay } from 'node:timers/promises';
import OpenAI from 'openai';
import { z } from 'zod';

const RETRY_DELAYS_MS = [500, 1500];
/** Several times the largest valid draft. */
const MAX_OUTPUT_LENGTH = 500_000;

interface ChatSettings {
  baseUrl: string;
  model: string;
  apiKey: string;
  /** Covers all attempts together. */
  timeoutMs?: number;
}

export interface ChatTask<Output> {
  name: string;
  /** The system message. It never contains users' text. */
  instructions: string;
  /** Sent as JSON in the user message, so that no text in it can pose as a part of the prompt. */
  input: unknown;
  /** Sent to the provider. Some providers reject length and count keywords, so it has none. */
  formatSchema: z.ZodType;
  /** Applied to the output, with every limit. */
  outputSchema: z.ZodType<Output>;
}

type FailureReason = 'timeout' | 'refusal' | 'provider-error' | 'invalid-output';

type Attempt<Output> =
  | { output: Output }
  | { reason: FailureReason; isRetryable: boolean; retryAfterMs?: number; correction?: string };

function parseOutput<Output>(content: string, schema: z.ZodType<Output>): Attempt<Output> {
  const reject = (correction: string) =>
    ({ reason: 'invalid-output', isRetryable: true, correction }) as const;
  if (content.length > MAX_OUTPUT_LENGTH) return reject('It was too long.');
  try {
    return { output: schema.parse(JSON.parse(content)) };
  } catch (error) {
    return reject(
      error instanceof z.ZodError ? z.prettifyError(error).slice(0, 1000) : 'It was not valid JSON.',
    );
  }
}

function classifyRequestError(error: unknown): Attempt<never> {
  if (!(error instanceof OpenAI.APIError) || error.status === undefined)
    return { reason: 'provider-error', isRetryable: true };
  const retryAfterMs = Number(error.headers?.get('retry-after')) * 1000 || 0;
  return { reason: 'provider-error', isRetryable: error.status === 429 || error.status >= 500, retryAfterMs };
}

async function attemptTask<Output>(
  client: OpenAI,
  model: string,
  task: ChatTask<Output>,
  correction: string | undefined,
  signal: AbortSignal,
): Promise<Attempt<Output>> {
  const instructions = correction
    ? `${task.instructions}\n\nYour previous answer was rejected:\n${correction}`
    : task.instructions;
  try {
    const { choices } = await client.chat.completions.create(
      {
        model,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(task.input) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: task.name, strict: true, schema: z.toJSONSchema(task.formatSchema) },
        },
      },
      { signal },
    );
    const [choice] = choices;
    if (choice?.message.refusal || choice?.finish_reason === 'content_filter')
      return { reason: 'refusal', isRetryable: false };
    return parseOutput(choice?.message.content ?? '', task.outputSchema);
  } catch (error) {
    return signal.aborted ? { reason: 'timeout', isRetryable: false } : classifyRequestError(error);
  }
}

/** Returns the model's validated output. Rejects with `ai-failed`, whose `reason` parameter names the cause. */
export async function runChatTask<Output>(
  { baseUrl, model, apiKey, timeoutMs = AI_TIMEOUT_MS }: ChatSettings,
  task: ChatTask<Output>,
): Promise<Output> {
  // The library's own retries would wait for any Retry-After, even one past the deadline.
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });
  const deadline = Date.now() + timeoutMs;
  const signal = AbortSignal.timeout(timeoutMs);
  let correction: string | undefined;

  for (let attemptIndex = 0; ; attemptIndex++) {
    const attempt: Attempt<Output> = await attemptTask(client, model, task, correction, signal);
    if ('output' in attempt) return attempt.output;

    const delayMs = Math.max(RETRY_DELAYS_MS[attemptIndex] ?? Infinity, attempt.retryAfterMs ?? 0);
    if (!attempt.isRetryable || Date.now() + delayMs >= deadline) {
      const { reason } = attempt;
      throw new ApiError(
        'ai-failed',
        `task "${task.name}" failed with reason "${reason}" at attempt ${attemptIndex + 1}`,
        { reason },
      );
    }
    correction = attempt.correction ?? correction;
    await delay(delayMs);
  }
}
