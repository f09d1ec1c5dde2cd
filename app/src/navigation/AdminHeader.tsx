import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar';
import { getInitials } from '../components/getInitials';
import { HeaderScreen } from '../components/HeaderScreen';
import { Row } from '../components/Row';
import { Touchable } from '../components/Touchable';
import { useOrganisation } from '../data/organisationQueries';
import { useSession } from '../session/SessionContext';
import { sizes } from '../theme/spacing';

/** The frame of an admin tab: the organisation's name, and the avatar that opens Profile. */
export function AdminHeader({ trailing, ...props }: Omit<ComponentProps<typeof HeaderScreen>, 'eyebrow'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useSession();
  const organisation = useOrganisation();

  return (
    <HeaderScreen
      {...props}
      eyebrow={organisation.data?.name ?? ' '}
      trailing={
        <Row gap="sm">
          {trailing}
          <Touchable
            role="button"
            aria-label={`${t('tabs.Profile')}, ${getInitials(profile.displayName)}`}
            onPress={() => navigation.navigate('Account')}
          >
            <Avatar name={profile.displayName} size={sizes.touchTarget} variant="navy" />
          </Touchable>
        </Row>
      }
    />
  );
}
