import { endAssignment } from '@lanyard/domain/api/assignments';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { ConfirmActionDialog } from '../../data/ConfirmActionDialog';
import { useCallable } from '../../data/useCallable';
import type { AssignmentSummary } from './useAssignmentSummaries';

export function AssignmentMenu({
  summary: { assignment, module, targetName },
}: {
  summary: AssignmentSummary;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const [isConfirming, setIsConfirming] = useState(false);
  const end = useCallable(endAssignment);
  const assignmentId = assignment.id;

  async function endAndGoBack(): Promise<void> {
    await end.mutateAsync({ orgId: assignment.orgId, assignmentId });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <ActionMenu
        title={module.title}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('assignments.edit'),
            onPress: () => navigation.navigate('AssignmentForm', { assignmentId }),
          },
          {
            icon: 'chart-bar',
            label: t('dashboard.quiz.title'),
            onPress: () => navigation.navigate('QuizResults', { moduleId: module.id }),
          },
          {
            icon: 'stop-circle-outline',
            label: t('assignments.end'),
            destructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('assignments.endTitle')}
          message={t('assignments.endMessage', { target: targetName, title: module.title })}
          confirmLabel={t('assignments.end')}
          successMessage={t('assignments.ended')}
          errorNamespace="assignments"
          action={endAndGoBack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
