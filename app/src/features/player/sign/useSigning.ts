import type { AttemptSubmission } from '@lanyard/domain/api/records';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { isSignatureValid, type SignatureContent } from '@lanyard/domain/entities/signature';
import { formatDeclaration, getDeclarationLines } from '@lanyard/domain/player/declaration';
import { createDrawnSignature } from '@lanyard/domain/records/createDrawnSignature';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useSession } from '../../../session/SessionContext';
import { useOutbox } from '../../../sync/useOutbox';
import { playHaptic } from '../../../theme/haptics';
import { useSingleTask } from '../useSingleTask';
import { createDrawingStore } from './drawingStore';
import { useSigningLocation } from './useSigningLocation';

export interface SigningOptions {
  version: ModuleVersion;
  /** The passed attempt. */
  attempt: AttemptSubmission;
  siteId: string | null;
  /** Called once the completion is on the device. */
  onSigned: (completionId: string) => void;
}

export function useSigning({ version, attempt, siteId, onSigned }: SigningOptions) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { addCompletion } = useOutbox();
  const getErrorMessage = useErrorMessage();
  const location = useSigningLocation();
  const { isRunning, runTask } = useSingleTask();
  const [drawing] = useState(createDrawingStore);
  const [isTyping, setIsTyping] = useState(false);
  const [typedName, setTypedName] = useState('');
  const [error, setError] = useState<string | null>(null);
  const declarationLines = getDeclarationLines([attempt.language, profile.preferredLanguage]);

  function createSignature(): SignatureContent {
    const { strokes, canvasSize } = drawing.getState();
    return isTyping ? { type: 'typed', name: typedName } : createDrawnSignature(strokes, canvasSize);
  }

  async function queueCompletion(): Promise<void> {
    const signature = createSignature();
    if (!isSignatureValid(signature)) {
      playHaptic('error');
      setError(t(isTyping ? 'player.sign.typedMissing' : 'player.sign.tooSmall'));
      return;
    }
    try {
      const completionId = await addCompletion(version, {
        id: randomUUID(),
        attempt,
        siteId,
        declaration: formatDeclaration(declarationLines),
        signature,
        signedAt: new Date().toISOString(),
        location: await location.getCoordinates(),
      });
      playHaptic('success');
      onSigned(completionId);
    } catch (saveError) {
      setError(getErrorMessage(saveError));
    }
  }

  return {
    signerName: profile.displayName,
    declarationLines,
    drawing,
    location,
    isTyping,
    typedName,
    error,
    isSaving: isRunning,
    hasSignature: () => (isTyping ? typedName !== '' : drawing.getState().strokes.length > 0),
    clearError: () => setError(null),
    setTypedName(name: string): void {
      setTypedName(name);
      setError(null);
    },
    toggleTyping(): void {
      setIsTyping(!isTyping);
      setError(null);
    },
    sign: () => void runTask(queueCompletion),
  };
}
