import { endAssignment } from '@lanyard/domain/api/assignments';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showToast } from '../../components/showToast';
import { useCallable } from '../../data/useCallable';
import { useErrorMessage } from '../../data/useErrorMessage';
import type { AssignmentSummary } from './useAssignmentSummaries';

export function AssignmentMenu({
  summary: { assignment, module, targetName },
}: {
  summary: AssignmentSummary;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage('assignments');
  const [isConfirming, setIsConfirming] = useState(false);
  const end = useCallable(endAssignment);
  const assignmentId = assignment.id;

  // The menu unmounts when the assignment leaves the live list, and `mutate` would then drop its callback.
  function confirmEnd(): void {
    end.mutateAsync({ orgId: assignment.orgId, assignmentId }).then(
      () => {
        showToast(t('assignments.ended'));
        if (navigation.isFocused()) navigation.goBack();
      },
      () => undefined,
    );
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
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('assignments.endTitle')}
        message={t('assignments.endMessage', { target: targetName, title: module.title })}
        confirmLabel={t('assignments.end')}
        loading={end.isPending}
        error={end.error && getErrorMessage(end.error)}
        onConfirm={confirmEnd}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
