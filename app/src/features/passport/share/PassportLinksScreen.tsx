import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { QueryContent } from '../../../data/QueryContent';
import type { RootScreenProps } from '../../../navigation/types';
import { usePassport } from '../usePassport';
import { ShareList } from './ShareList';
import { useActiveShares } from './useActiveShares';

export function PassportLinksScreen({ navigation }: RootScreenProps<'PassportLinks'>) {
  const { t } = useTranslation();
  const result = useActiveShares();
  const canShare = Boolean(usePassport().data?.currentEntries.length);

  return (
    <Screen
      title={t('passport.links.title')}
      onBack={() => navigation.goBack()}
      footer={
        canShare && (
          <Button
            label={t('passport.links.new')}
            icon="plus"
            onPress={() => navigation.navigate('SharePassport')}
          />
        )
      }
    >
      <QueryContent result={result}>
        {(shares) =>
          shares.length > 0 ? (
            <ShareList shares={shares} />
          ) : (
            <EmptyState
              pictureId="link"
              title={t('passport.links.emptyTitle')}
              message={t('passport.links.emptyMessage')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
