import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

interface PublishedScreenProps {
  moduleId: string;
  version: number;
  isAssigned: boolean;
}

export function PublishedScreen({ moduleId, version, isAssigned }: PublishedScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      footer={
        <>
          <Button
            variant={isAssigned ? 'secondary' : 'primary'}
            icon="clipboard-check-outline"
            label={t(isAssigned ? 'modules.published.assignMore' : 'modules.published.assign')}
            onPress={() => navigation.dispatch(StackActions.replace('AssignmentForm', { moduleId }))}
          />
          <Button
            variant={isAssigned ? 'primary' : 'secondary'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        pictureId="party-popper"
        title={t('modules.published.title', { version })}
        message={t(isAssigned ? 'modules.policy.completionsKept' : 'modules.published.message')}
      />
    </Screen>
  );
}
