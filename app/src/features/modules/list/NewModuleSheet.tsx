import { createModule } from '@lanyard/domain/api/modules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useCallable } from '../../../data/useCallable';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useRequestId } from '../../../data/useRequestId';
import { useManagedOrganisation } from '../../../session/SessionContext';
import { colors } from '../../../theme/colors';

/** Mount it only while it is open: each opening has one new module id, however often it is submitted. */
export function NewModuleSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useManagedOrganisation();
  const getErrorMessage = useErrorMessage('modules');
  const moduleId = useRequestId();
  const creation = useCallable(createModule);

  function openDocumentFlow() {
    onClose();
    navigation.navigate('NewModuleFromDocument', {});
  }

  function openEditor() {
    onClose();
    navigation.navigate('ModuleEditor', { moduleId });
  }

  return (
    <Sheet visible title={t('modules.list.new')} onClose={onClose}>
      <View>
        <ListRow
          pictureId="sparkles"
          title={t('modules.list.fromDocument')}
          subtitle={t('modules.list.fromDocumentHint')}
          onPress={openDocumentFlow}
        />
        <ListRow
          pictureId="memo"
          title={t('modules.list.blank')}
          subtitle={t('modules.list.blankHint')}
          trailing={
            creation.isPending ? (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.primaryText} />
            ) : undefined
          }
          onPress={() => creation.mutate({ orgId, moduleId }, { onSuccess: openEditor })}
        />
      </View>
      {creation.error && <Banner tone="danger" message={getErrorMessage(creation.error)} />}
    </Sheet>
  );
}
