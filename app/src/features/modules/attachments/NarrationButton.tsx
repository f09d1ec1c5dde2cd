import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { UploadStatus } from '../../media/UploadStatus';
import { NarrationSheet, type NarrationProps } from './NarrationSheet';

export function NarrationButton(props: NarrationProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = Object.keys(props.narrationKeys).length;

  return (
    <>
      <ChoiceChip
        icon={count > 0 ? 'microphone' : 'microphone-outline'}
        label={count > 0 ? t('modules.narration.recorded', { total: count }) : t('modules.narration.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NarrationSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function NarrationUploads({
  narrationKeys,
  onChange,
}: Pick<NarrationProps, 'narrationKeys' | 'onChange'>) {
  const entries = Object.entries(narrationKeys);
  return entries.map(([, mediaKey]) => (
    <UploadStatus
      key={mediaKey}
      mediaKey={mediaKey}
      onRemove={() => onChange(Object.fromEntries(entries.filter(([, key]) => key !== mediaKey)))}
    />
  ));
}
