import type { Passport } from '@lanyard/domain/passport/passport';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/OptionRow';
import { PictureTile } from '../../../components/PictureTile';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';
import { useFormatters } from '../../../i18n/useFormatters';
import { useEntryText } from '../useEntryText';
import type { ShareForm } from './useShareForm';

export function RecordPicker({ passport, form }: { passport: Passport; form: ShareForm }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getTitle } = useEntryText();

  return (
    <>
      <Stack role="radiogroup" aria-label={t('passport.share.title')} gap="sm">
        <OptionRow
          label={t('passport.share.all')}
          description={t('passport.share.count', { count: passport.currentEntries.length })}
          selected={!form.isPicking}
          onPress={() => form.setIsPicking(false)}
        />
        <OptionRow
          label={t('passport.share.pick')}
          description={
            form.isPicking ? t('passport.share.count', { count: form.completionIds.length }) : undefined
          }
          selected={form.isPicking}
          onPress={() => form.setIsPicking(true)}
        />
      </Stack>
      {form.isPicking &&
        passport.groups.map(({ orgId, organisationName, entries }) => (
          <Stack key={orgId} gap="sm">
            <SectionTitle title={organisationName} />
            {entries.map(({ completion }) => (
              <OptionRow
                key={completion.id}
                multiple
                leading={<PictureTile pictureId={completion.pictureId} size={40} />}
                label={getTitle(completion)}
                description={formatDate(completion.completedDate)}
                selected={form.completionIds.includes(completion.id)}
                onPress={() => form.togglePicked(completion.id)}
              />
            ))}
          </Stack>
        ))}
    </>
  );
}
