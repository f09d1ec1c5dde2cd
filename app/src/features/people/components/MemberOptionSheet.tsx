import type { Membership } from '@lanyard/domain/entities/membership';
import type { MemberChange } from '@lanyard/domain/people/memberChange';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { OptionSheet, type SelectOption } from '../../../components/OptionSheet';
import { showToast } from '../../../components/showToast';
import { SaveFooter } from '../../../data/SaveFooter';
import { useMemberUpdate } from '../hooks/useMemberUpdate';

interface MemberOptionSheetProps {
  title: string;
  members: Membership[];
  options: SelectOption[];
  /** The value that all the members have now. */
  currentValue?: string;
  createChange: (value: string) => MemberChange;
  onSaved: () => void;
  onClose: () => void;
}

/** Chooses a site, crew or job role, and saves it for `members`. */
export function MemberOptionSheet({
  members,
  currentValue,
  createChange,
  onSaved,
  ...sheetProps
}: MemberOptionSheetProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(currentValue);
  const { applyChange, progressLabel, successMessage } = useMemberUpdate(members);
  const mutation = useMutation({
    mutationFn: applyChange,
    onSuccess() {
      showToast(successMessage);
      onSaved();
    },
  });

  return (
    <OptionSheet
      {...sheetProps}
      selectedValues={value === undefined ? [] : [value]}
      onSelect={setValue}
      footer={
        <>
          {progressLabel && (
            <AppText color="textMuted" align="center">
              {progressLabel}
            </AppText>
          )}
          <SaveFooter
            label={t('people.change.save', { count: members.length })}
            mutation={mutation}
            errorNamespace="people"
            disabled={value === undefined}
            onPress={() => value !== undefined && mutation.mutate(createChange(value))}
          />
        </>
      }
    />
  );
}
