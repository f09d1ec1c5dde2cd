import fc from 'fast-check';

import { FakeApiClient } from '@lanyard/dev/testing/app/FakeApiClient';
import { FakeAuth } from '@lanyard/dev/testing/app/FakeAuth';
import { FakeNetwork } from '@lanyard/dev/testing/app/FakeNetwork';
import { FakeStorage } from '@lanyard/dev/testing/app/FakeStorage';
import { ApiError } from '@lanyard/domain/api/callable';
import {
  type CompletionSubmission,
  submitAttempt,
  submitCompletion,
  submitRecords,
} from '@lanyard/domain/api/records';
import { buildModuleVersion } from '@lanyard/domain/testing/builders';
import {
  buildAttemptSubmission,
  buildCompletion,
  buildCompletionSubmission,
} from '@lanyard/domain/testing/recordBuilders';

import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { Outbox } from './Outbox';

const USER_IDS = ['userA', 'userB'];
const FAULTS = ['requestLost', 'responseLost', 'timeout', 'slowResponse'] as const;
const version = buildModuleVersion();
const storedCompletion = buildCompletion();

const toCompletion = ({ id, attempt }: CompletionSubmission) => ({
  ...storedCompletion,
  id,
  attemptId: attempt.id,
});
const wait = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));
const hang = () => new Promise<never>(() => {});

/** One phone and its server. Storage and responses take time, so that a crash can interrupt any step. */
class Simulation {
  readonly storage = new FakeStorage();
  readonly network = new FakeNetwork();
  readonly auth = new FakeAuth();
  readonly faults: (typeof FAULTS)[number][] = [];
  /** The ids whose write the outbox confirmed, in order. */
  readonly savedIds: string[] = [];
  /** The ids that the server stored, in order of first arrival. */
  readonly storedIds: string[] = [];
  readonly violations: string[] = [];
  private readonly api = new FakeApiClient(this);
  private readonly removedIds = new Set<string>();
  private process = { isAlive: true };
  private outbox: Outbox | undefined;
  private recordCount = 0;

  constructor() {
    this.api.respond(submitAttempt, ({ id }, { userId }) =>
      this.receive([id], userId, { scorePct: 100, passed: true }),
    );
    this.api.respond(submitCompletion, (request, { userId }) =>
      this.receive([request.id], userId, { completion: toCompletion(request) }),
    );
    this.api.respond(submitRecords, ({ records }, { userId }) => {
      const ids = records.map(({ request }) => request.id);
      const completions = records.flatMap(({ kind, request }) =>
        kind === 'completion' ? [toCompletion(request)] : [],
      );
      return this.receive(ids, userId, { completions });
    });
    this.network.subscribe(() => void this.outbox?.send());
  }

  /** Auth changes before React unmounts the previous user's outbox. */
  async signIn(userId: string) {
    this.auth.setUserId(userId);
    await jest.advanceTimersByTimeAsync(30);
    this.outbox?.stop();
    const { api, network } = this;
    const storage = this.createProcessStorage();
    this.outbox = new Outbox({
      userId,
      storage,
      keyPrefix: `${userId}/`,
      api,
      network,
      getNow: () => new Date(),
    });
    await this.outbox.queue.load();
    this.outbox.start();
    void this.outbox.send();
  }

  async crash() {
    this.process.isAlive = false;
    this.process = { isAlive: true };
    this.outbox?.stop();
    await this.signIn(this.auth.getUserId()!);
  }

  async addRecord(kind: 'attempt' | 'completion', isRefusable: boolean) {
    this.recordCount += 1;
    const id = `${this.auth.getUserId()}-${this.recordCount}${isRefusable ? '-refusable' : ''}`;
    const write =
      kind === 'attempt'
        ? this.outbox!.addAttempt(version, buildAttemptSubmission(version, { id }))
        : this.outbox!.addCompletion(version, buildCompletionSubmission(version, { id }));
    await write;
    this.savedIds.push(id);
  }

  private async receive<Response>(
    ids: string[],
    userId: string | null,
    response: Response,
  ): Promise<Response> {
    for (const id of ids) {
      if (!id.startsWith(`${userId}-`)) this.violations.push(`"${id}" was sent as "${userId}"`);
      if (id.endsWith('-refusable')) throw new ApiError('content-hash-mismatch', `"${id}" is refused`);
    }
    const fault = this.faults.shift();
    if (fault === 'requestLost') throw new ApiError('network', 'request lost');
    this.storedIds.push(...ids.filter((id) => !this.storedIds.includes(id)));
    await wait(fault === 'timeout' || fault === 'slowResponse' ? 15_000 : 20);
    if (fault === 'responseLost') throw new ApiError('network', 'response lost');
    if (fault === 'timeout') throw new ApiError('timeout', 'no response');
    return response;
  }

  /** Writes nothing once its process has crashed. */
  private createProcessStorage(): KeyValueStorage {
    const { storage, process, removedIds, violations } = this;
    return {
      ...storage,
      async setItem(key, value) {
        if (!process.isAlive) return hang();
        if (removedIds.has(key)) violations.push(`"${key}" was queued again after its removal`);
        await storage.setItem(key, value);
      },
      async removeItem(key) {
        await wait(10);
        if (!process.isAlive) return hang();
        removedIds.add(key);
        await storage.removeItem(key);
      },
    };
  }
}

type Command = (simulation: Simulation) => unknown;

function nameCommand(name: string, command: Command): Command {
  return Object.assign(command, { [fc.toStringMethod]: () => name });
}

const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.constantFrom('attempt' as const, 'completion' as const), fc.nat(7))
      .map(([kind, roll]) =>
        nameCommand(`add ${kind} ${roll}`, (phone) => phone.addRecord(kind, roll === 7)),
      ),
  },
  fc.constantFrom(...FAULTS).map((fault) => nameCommand(fault, (phone) => phone.faults.push(fault))),
  fc
    .constantFrom(...USER_IDS)
    .map((userId) => nameCommand(`sign in ${userId}`, (phone) => phone.signIn(userId))),
  fc
    .constantFrom(5, 25, 1000, 20_000)
    .map((durationMs) => nameCommand(`wait ${durationMs}`, () => jest.advanceTimersByTimeAsync(durationMs))),
  fc.constantFrom(
    nameCommand('crash', (phone) => phone.crash()),
    nameCommand('disconnect', (phone) => phone.network.disconnect()),
    nameCommand('connect', (phone) => phone.network.connect()),
  ),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers every record once, in order and as its owner, through crashes, faults and user switches', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { maxLength: 40, size: 'max' }),
    async (commands) => {
      const phone = new Simulation();
      await phone.signIn('userA');
      for (const command of commands) await command(phone);

      phone.faults.length = 0;
      phone.network.connect();
      for (const userId of USER_IDS) {
        await phone.signIn(userId);
        await jest.advanceTimersByTimeAsync(60_000);
      }

      expect(phone.violations).toEqual([]);
      for (const userId of USER_IDS) {
        const savedIds = phone.savedIds.filter((id) => id.startsWith(userId));
        const refusedIds = savedIds.filter((id) => id.endsWith('-refusable'));
        const queuedKeys = await phone.storage.listKeys(`${userId}/outbox/`);
        expect(phone.storedIds.filter((id) => id.startsWith(userId))).toEqual(
          savedIds.filter((id) => !refusedIds.includes(id)),
        );
        expect(queuedKeys.map((key) => key.replace(/^.*\/\d+-/, ''))).toEqual(refusedIds);
      }
      jest.clearAllTimers();
    },
  );

  await fc.assert(property, { seed: 20_270_110, numRuns: 100 });
}, 60_000);
