import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import {
  buildAssignment,
  buildMembership,
  buildModuleVersion,
  buildOrganisation,
  buildQuestions,
  buildSite,
  buildSteps,
  buildUser,
} from '@lanyard/domain/testing/builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhone } from '../../../sync/testing/syncFixture';
import { PlayerScreen } from '../PlayerScreen';

/** Two steps and one question. */
export function buildShortVersion(fields: Partial<ModuleVersion> = {}): ModuleVersion {
  return buildModuleVersion({ steps: buildSteps(2), questions: buildQuestions(1), ...fields });
}

export async function renderPlayer({
  version = buildShortVersion(),
  services = createPhone(),
  preferredLanguage = 'en',
  defaultLanguage = 'en',
  isReview = false,
} = {}) {
  const rendered = await renderScreen(PlayerScreen, {
    services,
    params: { moduleVersionId: version.id, siteId: 'site1', isReview },
    documents: {
      users: [buildUser({ preferredLanguage })],
      organisations: [buildOrganisation({ defaultLanguage })],
      sites: [buildSite()],
      memberships: [buildMembership()],
      moduleVersions: [version],
      assignments: [buildAssignment()],
    },
  });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return rendered;
}

/** Waits until the button exists and accepts touches, as it does not within `DoubleTapGuard`'s interval. */
export async function findTouchableButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await waitFor(() => {
    for (let ancestor = button.parent; ancestor; ancestor = ancestor.parent) {
      expect(ancestor.props.pointerEvents).not.toBe('none');
    }
  });
  return button;
}

export async function pressButton(name: string): Promise<void> {
  const button = await findTouchableButton(name);
  await act(async () => fireEvent.press(button));
}

export async function startQuiz(): Promise<void> {
  await pressButton('Next');
  await pressButton('Start quiz');
}

export async function finishQuiz(answer: 'Right answer' | 'Wrong answer'): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: answer })));
  await pressButton('Finish quiz');
}
