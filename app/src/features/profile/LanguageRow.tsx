import { updateProfile } from '@lanyard/domain/api/profile';
import { getLanguage } from '@lanyard/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/showToast';
import { useCallable } from '../../data/useCallable';
import { useErrorMessage } from '../../data/useErrorMessage';
import { LanguageSheet } from '../../i18n/LanguageSheet';
import { useSession } from '../../session/SessionContext';
import { RowSpinner } from './RowSpinner';

export function LanguageRow() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { profile, workspace } = useSession();
  const update = useCallable(updateProfile);
  const [isChoosing, setIsChoosing] = useState(false);
  const { nativeName } = getLanguage(profile.preferredLanguage);
  const isInterfaceDifferent = workspace.type === 'admin' && profile.preferredLanguage !== 'en';

  function saveLanguage(preferredLanguage: string): void {
    update.mutate(
      { preferredLanguage },
      { onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }) },
    );
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('common.language')}
        subtitle={isInterfaceDifferent ? t('profile.adminLanguage', { language: nativeName }) : nativeName}
        trailing={update.isPending ? <RowSpinner /> : undefined}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <LanguageSheet
          language={profile.preferredLanguage}
          onSelect={saveLanguage}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
