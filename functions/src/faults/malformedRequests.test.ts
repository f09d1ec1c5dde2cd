import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { ApiError, type Callable } from '@lanyard/domain/api/callable';
import { createModule } from '@lanyard/domain/api/modules';
import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FEATURES } from '../createHandlers';
import { createRecordScenario } from '../records/testing/recordScenario';
import { createSampleRequests, fillUniqueValues } from './testing/createSampleRequests';
import { listMutations, type Mutation } from './testing/mutateRequest';

/** Mutations sent to each callable. Those that its schema accepts reach the database, and are slower. */
const SAMPLE_SIZES = { accepted: 6, refused: 100 };
const SEED = 8;
const REFUSAL_CODES = ['invalid-request', 'not-found', 'permission-denied', 'rate-limited'];

const backend = await useTestBackend();
const scenario = await createRecordScenario(backend);
const sampleRequests = await createSampleRequests(backend, scenario);
const callables = FEATURES.flatMap((feature) => feature.callables).map(({ callable }) => callable);

function sampleMutations(mutations: Mutation[], maxCount: number): Mutation[] {
  const count = Math.min(maxCount, mutations.length);
  const arbitrary = fc.shuffledSubarray(mutations, { minLength: count, maxLength: count });
  return fc.sample(arbitrary, { seed: SEED, numRuns: 1 }).flat();
}

function selectMutations(callable: Callable): Mutation[] {
  const mutations = listMutations(sampleRequests[callable.name]);
  const accepted = new Set(mutations.filter(({ request }) => callable.request.safeParse(request).success));
  return [
    ...sampleMutations([...accepted], SAMPLE_SIZES.accepted),
    ...sampleMutations(
      mutations.filter((mutation) => !accepted.has(mutation)),
      SAMPLE_SIZES.refused,
    ),
  ];
}

/** Resolves with null when the callable answers, or refuses with a code that it declares. */
async function findFailure(callable: Callable, request: unknown): Promise<string | null> {
  try {
    await backend.callAs(scenario.adminId, callable, fillUniqueValues(request));
    return null;
  } catch (error) {
    const isRefusal =
      error instanceof ApiError && [...REFUSAL_CODES, ...callable.errorCodes].includes(error.code);
    return isRefusal ? null : String(error.cause ?? error);
  }
}

it('has a well-formed sample request for every callable', () => {
  const uncovered = callables.filter(({ name, request }) => !request.safeParse(sampleRequests[name]).success);

  expect(uncovered.map(({ name }) => name)).toEqual([]);
});

it.each(callables)('$name answers or refuses each malformed request', async (callable) => {
  const failures = [];
  for (const { label, request } of selectMutations(callable)) {
    const failure = await findFailure(callable, request);
    if (failure) failures.push(`${label}: ${failure}`);
  }

  expect(failures).toEqual([]);
});

it('refuses a translation key that Firestore reserves', async () => {
  const texts = { __name__: { text: 'Dừng lại', sourceHash: '' } };
  const content = buildDraftContent({ translations: { vi: { isReviewed: false, texts } } });

  await expect(
    backend.callAs(scenario.adminId, createModule, { orgId: scenario.orgId, moduleId: 'key', content }),
  ).rejects.toMatchObject({ code: 'invalid-request' });
});

it('accepts a typed signature that ends in half an emoji', async () => {
  const { id } = await scenario.sign({ signature: { type: 'typed', name: 'Ana \uD83E' } });

  expect((await scenario.signatures.doc(id).get()).get('content.name')).toBe('Ana');
});

it('cuts a long module title between emoji', async () => {
  const content = buildDraftContent({ title: `a${'🦺'.repeat(100)}` });

  await backend.callAs(scenario.adminId, createModule, { orgId: scenario.orgId, moduleId: 'cut', content });

  expect((await backend.collections.modules.doc('cut').get()).get('title')).toMatch(/^a(🦺)+$/u);
});

it('leaves a log that passes the integrity check', async () => {
  expect((await scenario.checkIntegrity()).findings).toEqual([]);
});
