import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';

const STAGES = ['choose', 'read', 'review', 'draft'] as const;

interface StageScreenProps {
  stage: (typeof STAGES)[number];
  footer?: ReactNode;
  children: ReactNode;
}

export function StageScreen({ stage, footer, children }: StageScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      title={t('documents.title')}
      onBack={navigation.goBack}
      subheader={
        <Stepper
          labels={STAGES.map((name) => t(`documents.stages.${name}`))}
          currentIndex={STAGES.indexOf(stage)}
        />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
