import { useRef } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { FormTextField } from '../../components/FormTextField';
import { HeaderScreen } from '../../components/HeaderScreen';
import { showToast } from '../../components/showToast';
import { Stack } from '../../components/Stack';
import { Toggle } from '../../components/Toggle';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import { DiscardChangesDialog } from '../../navigation/DiscardChangesDialog';
import { sumSizeBytes } from '../../sync/downloads/versionSummary';
import { spacing } from '../../theme/spacing';
import { ChoiceField } from './ChoiceField';
import { RequiredModules } from './RequiredModules';
import type { SiteLookup } from './siteLookupQuery';
import { useJoinForm } from './useJoinForm';

interface JoinFormProps {
  code: string;
  lookup: SiteLookup;
  onBack: () => void;
  onOpenTraining: () => void;
}

export function JoinForm({ code, lookup, onBack, onOpenTraining }: JoinFormProps) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const getErrorMessage = useErrorMessage('scan');
  const scrollRef = useRef<ScrollView>(null);
  const { control, asksForCrew, asksForJobRole, modules, hasTypedText, submit, isJoining, error } =
    useJoinForm(code, lookup, () => {
      showToast(t('scan.join.joined', { site: lookup.site.name }));
      onOpenTraining();
    });
  const sizeBytes = sumSizeBytes(modules);

  const scrollToFields = () => scrollRef.current?.scrollTo({ y: 0 });

  const renderChoiceField = (name: 'crew' | 'jobRole', choices: SiteLookup['crews']) => (
    <Controller
      control={control}
      name={`${name}Id`}
      render={({ field, fieldState }) => (
        <ChoiceField
          label={t(`scan.join.${name}`)}
          choices={choices}
          value={field.value}
          error={fieldState.error && t(`scan.join.${name}Required`)}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <HeaderScreen
      eyebrow={lookup.organisation.name}
      title={lookup.site.name}
      onBack={onBack}
      scrollRef={scrollRef}
      footer={
        lookup.isJoined ? (
          <Button label={t('scan.join.openTraining')} icon="arrow-right" onPress={onOpenTraining} />
        ) : (
          <>
            {error && <Banner tone="danger" message={getErrorMessage(error)} />}
            <Button
              label={t('scan.join.action')}
              icon="check"
              loading={isJoining}
              onPress={() => void submit(scrollToFields)}
            />
          </>
        )
      }
    >
      {lookup.isJoined && <Banner tone="success" message={t('scan.join.alreadyJoined')} />}
      {asksForCrew && renderChoiceField('crew', lookup.crews)}
      {asksForJobRole && renderChoiceField('jobRole', lookup.jobRoles)}
      {!lookup.isJoined && (
        <FormTextField
          control={control}
          name="companyName"
          label={t('scan.join.company')}
          hint={t('scan.join.companyHint')}
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="done"
        />
      )}
      <RequiredModules modules={modules}>
        {!lookup.isJoined && sizeBytes > 0 && (
          <Stack gap="sm" style={styles.download}>
            <Divider />
            <Controller
              control={control}
              name="shouldDownloadNow"
              render={({ field }) => (
                <Toggle
                  label={t('scan.join.downloadNow', { size: formatSize(sizeBytes) })}
                  description={field.value ? t('scan.join.downloadNowOn') : t('scan.join.downloadNowOff')}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Stack>
        )}
      </RequiredModules>
      <DiscardChangesDialog hasChanges={hasTypedText} />
    </HeaderScreen>
  );
}

const styles = StyleSheet.create({ download: { paddingVertical: spacing.sm } });
