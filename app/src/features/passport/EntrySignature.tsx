import type { Completion } from '@lanyard/domain/entities/completion';
import { signatureSchema } from '@lanyard/domain/entities/signature';
import { splitDeclaration } from '@lanyard/domain/player/declaration';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { useDocument } from '../../data/useDocuments';
import { useFormatters } from '../../i18n/useFormatters';
import { SignatureImage } from '../records/SignatureImage';

const SIGNATURE_HEIGHT = 104;

export function EntrySignature({ completion }: { completion: Completion }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { id, declaration, language, completedAt, timeZone } = completion;
  const { status, data: signature } = useDocument('signatures', id, signatureSchema, { isImmutable: true });
  const [declarationText, englishText] = splitDeclaration(declaration);
  const signerName = completion.workerName ?? '';

  return (
    <Card>
      <Stack gap="none">
        <AppText variant="bodyStrong" accessibilityLanguage={language}>
          {declarationText}
        </AppText>
        {englishText && (
          <AppText color="textMuted" accessibilityLanguage="en">
            {englishText}
          </AppText>
        )}
      </Stack>
      {status === 'loading' && <Skeleton height={SIGNATURE_HEIGHT} />}
      {status === 'error' && <AppText color="textMuted">{t('passport.entry.signatureUnavailable')}</AppText>}
      {signature && (
        <SignatureImage content={signature.content} signerName={signerName} height={SIGNATURE_HEIGHT} />
      )}
      <Divider />
      <Stack gap="none">
        <AppText variant="label">{signerName}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatInstant(completedAt, 'dateTime', timeZone)}
        </AppText>
      </Stack>
    </Card>
  );
}
