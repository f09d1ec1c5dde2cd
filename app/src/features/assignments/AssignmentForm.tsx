import { getLocalDate } from '@lanyard/domain/dates';
import { targetTypeSchema } from '@lanyard/domain/entities/assignment';
import type { Module } from '@lanyard/domain/entities/module';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { showToast } from '../../components/showToast';
import { Toggle } from '../../components/Toggle';
import { SaveFooter } from '../../data/SaveFooter';
import { useNow } from '../../data/useNow';
import { DiscardChangesDialog } from '../../navigation/DiscardChangesDialog';
import { getGroupLabel, type Groups } from '../dashboard/useGroups';
import { useAssignmentForm, type AssignmentFormDefaults } from './useAssignmentForm';
import { VersionField } from './VersionField';

const REFRESHER_MONTH_COUNTS = [3, 6, 12, 24, 36, 60];

/** The last Australian mainland zone to start a day, so that today at any site can be chosen. */
const WESTERN_TIME_ZONE = 'Australia/Perth';

interface AssignmentFormProps {
  title: string;
  defaults: AssignmentFormDefaults;
  modules: Module[];
  groups: Groups;
}

export function AssignmentForm({ title, defaults, modules, groups }: AssignmentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();

  const { values, changeValues, errors, hasChanges, reachedWorkerCount, submit, save } =
    useAssignmentForm(defaults);
  const isEditing = defaults.assignment !== undefined;
  const { targetType } = values;
  const targets = groups[targetType];
  const latestVersion = modules.find(({ id }) => id === values.moduleId)?.currentVersion ?? 1;

  useEffect(() => {
    if (!save.isSuccess) return;
    showToast(t(isEditing ? 'common.saved' : 'assignments.form.assigned'));
    navigation.goBack();
  }, [save.isSuccess, isEditing, navigation, t]);

  function selectModule(moduleId: string): void {
    const version = modules.find(({ id }) => id === moduleId)?.currentVersion ?? 1;
    changeValues({ moduleId, version, minVersion: version });
  }

  const footer = (
    <SaveFooter
      icon="check"
      label={t(isEditing ? 'common.save' : 'assignments.form.submit')}
      mutation={save}
      errorNamespace="assignments"
      onPress={() => void submit()}
    />
  );

  return (
    <Screen title={title} onBack={navigation.goBack} footer={footer}>
      <SelectField
        label={t('assignments.form.module')}
        options={modules.map((module) => ({ value: module.id, label: module.title }))}
        value={values.moduleId || null}
        onChange={selectModule}
        disabled={isEditing}
        error={errors.moduleId && t('assignments.form.moduleRequired')}
      />
      {latestVersion > 1 && (
        <VersionField
          latestVersion={latestVersion}
          value={values.version}
          onChange={(version) => changeValues({ version, minVersion: version })}
        />
      )}
      {values.version > 1 && (
        <Toggle
          label={t('assignments.form.earlierVersions')}
          description={t('assignments.form.earlierVersionsHint')}
          value={values.minVersion < values.version}
          onChange={(isOn) => changeValues({ minVersion: isOn ? 1 : values.version })}
        />
      )}
      {!isEditing && (
        <Field label={t('assignments.form.assignTo')}>
          <SegmentedControl
            accessibilityLabel={t('assignments.form.assignTo')}
            options={targetTypeSchema.options.map((value) => ({
              value,
              label: t(`dashboard.groups.${value}`),
            }))}
            value={targetType}
            onChange={(value) => changeValues({ targetType: value, targetId: '' })}
          />
        </Field>
      )}
      <SelectField
        label={t(`dashboard.groups.${targetType}`)}
        hideLabel={!isEditing}

        options={targets.map((group) => ({ value: group.id, label: getGroupLabel(group) }))}
        value={values.targetId || null}
        onChange={(targetId) => changeValues({ targetId })}
        disabled={isEditing}
        error={errors.targetId && t('assignments.form.targetRequired')}
      />
      {targetType !== 'site' && targets.length === 0 && (
        <Banner tone="info" message={t(`assignments.form.noGroups.${targetType}`)} />
      )}
      {reachedWorkerCount !== undefined && (
        <Banner
          tone="info"
          icon="account-group-outline"
          title={t('assignments.form.reach', { count: reachedWorkerCount })}
          message={t('assignments.form.reachBody')}
        />
      )}
      <DateField
        label={t('assignments.form.dueDate')}
        hint={t('assignments.form.dueDateHint')}
        placeholder={t('assignments.form.noDueDate')}
        minDate={getLocalDate(now, WESTERN_TIME_ZONE)}
        clearable
        value={values.dueDate}
        onChange={(dueDate) => changeValues({ dueDate })}
      />
      <SelectField
        label={t('assignments.form.refresher')}
        hint={t('assignments.form.refresherHint')}
        placeholder={t('assignments.form.noRefresher')}
        options={REFRESHER_MONTH_COUNTS.map((count) => ({
          value: String(count),
          label: t('assignments.refresher', { count }),
        }))}
        value={values.validityMonths === null ? null : String(values.validityMonths)}
        onChange={(count) => changeValues({ validityMonths: Number(count) })}
        onClear={() => changeValues({ validityMonths: null })}
      />
      <DiscardChangesDialog hasChanges={hasChanges} />
    </Screen>
  );
}
