import type { AssignmentPolicy } from '@lanyard/domain/api/modules';
import { getLanguage } from '@lanyard/domain/languages';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../data/QueryContent';
import type { DraftSession } from '../draft/DraftSession';
import { useFocusedContent } from '../draft/useFocusedContent';
import { EditorFrame } from '../editor/EditorFrame';
import type { EditorLocation } from '../editor/stages';
import { useModule } from '../useModule';
import { AssignmentPolicyField } from './AssignmentPolicyField';
import { DraftSummaryCard } from './DraftSummaryCard';
import { FindingList } from './FindingList';
import { PublishedScreen } from './PublishedScreen';
import { PublishError } from './PublishError';
import { usePublish } from './usePublish';
import { usePublishChecks, type PublishFinding } from './usePublishChecks';

interface PublishStageProps {
  session: DraftSession;
  onOpenLocation: (location: EditorLocation) => void;
}

export function PublishStage({ session, onOpenLocation }: PublishStageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moduleId } = session;
  const content = useFocusedContent(session);
  const moduleResult = useModule(moduleId);
  const { blockers, warnings, draftHash } = usePublishChecks(content);
  const publish = usePublish(session, draftHash);
  const [policy, setPolicy] = useState<AssignmentPolicy>('move');
  const [isConfirming, setIsConfirming] = useState(false);
  const isPublished = useStore(session.store, (state) => state.draft?.publishedDraftHash === draftHash);

  const currentVersion = moduleResult.data?.module?.currentVersion ?? 0;
  const assignmentCount = moduleResult.data?.assignmentCount ?? 0;
  const unreviewedLanguages = warnings.flatMap(({ code, itemId }) =>
    code === 'translationUnreviewed' && itemId ? [getLanguage(itemId).englishName] : [],
  );

  function openWarning({ stage, itemId }: PublishFinding) {
    if (stage === 'translate' && itemId !== null)
      navigation.navigate('TranslationReview', { moduleId, language: itemId });
    else onOpenLocation({ stage, itemId });
  }

  function startPublishing() {
    setIsConfirming(false);
    publish.mutate(policy);
  }

  if (publish.isSuccess)
    return (
      <PublishedScreen moduleId={moduleId} version={publish.data.version} isAssigned={assignmentCount > 0} />
    );

  const publishButton = (
    <Button
      label={t('modules.publish.action')}
      icon="rocket-launch-outline"
      disabled={blockers.length > 0 || moduleResult.status !== 'success'}
      loading={publish.isPending}
      onPress={unreviewedLanguages.length > 0 ? () => setIsConfirming(true) : startPublishing}
    />
  );
  return (
    <EditorFrame
      session={session}
      stage="publish"
      onSelectStage={(stage) => onOpenLocation({ stage, itemId: null })}
      notice={
        publish.error &&
        !isPublished && <PublishError error={publish.error} onOpenLocation={onOpenLocation} />
      }
      primaryButton={
        isPublished ? <Button label={t('common.done')} onPress={navigation.goBack} /> : publishButton
      }
    >
      <DraftSummaryCard content={content} />
      <QueryContent compact result={moduleResult}>
        {() =>
          isPublished ? (
            <EmptyState
              compact
              pictureId="thumbs-up"
              title={t('modules.publish.upToDateTitle')}
              message={t('modules.publish.upToDate', { version: currentVersion })}
            />
          ) : (
            <>
              {blockers.length === 0 && !publish.error && (
                <Banner
                  tone="success"
                  title={t('modules.publish.readyTitle')}
                  message={t('modules.publish.ready', { version: currentVersion + 1 })}
                />
              )}
              <FindingList
                tone="danger"
                title={t('modules.publish.blockers')}
                content={content}
                findings={blockers}
                onOpen={onOpenLocation}
              />
              {assignmentCount > 0 && (
                <AssignmentPolicyField
                  assignmentCount={assignmentCount}
                  value={policy}
                  onChange={setPolicy}
                />
              )}
              <FindingList
                tone="warning"
                title={t('modules.publish.warnings')}
                content={content}
                findings={warnings}
                onOpen={openWarning}
              />
            </>
          )
        }
      </QueryContent>
      <ConfirmDialog
        visible={isConfirming}
        title={t('modules.publish.unreviewedTitle')}
        message={t('modules.publish.unreviewed', { languages: unreviewedLanguages.join(', ') })}
        confirmLabel={t('modules.publish.anyway')}
        onConfirm={startPublishing}
        onCancel={() => setIsConfirming(false)}
      />
    </EditorFrame>
  );
}
