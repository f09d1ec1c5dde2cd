import { MINUTE_MS } from '@lanyard/domain/dates';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/showToast';
import { useEnqueueMedia } from '../../media/useEnqueueMedia';
import { useMediaErrorMessage } from '../../media/useMediaErrorMessage';
import { usePermissionToast } from './usePermissionToast';

/** Mono AAC, which both platforms play. `MAX_DURATION_MS` of it is well within the narration size limit. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};
const MAX_DURATION_MS = 3 * MINUTE_MS;

/** Records from the microphone, queues the upload and calls `onRecorded` with the media key. */
export function useNarrationRecorder(onRecorded: (mediaKey: string) => void) {
  const { t } = useTranslation();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const { durationMillis } = useAudioRecorderState(recorder);
  const enqueueMedia = useEnqueueMedia();
  const getErrorMessage = useMediaErrorMessage();
  const showPermissionToast = usePermissionToast('microphone');
  const [status, setStatus] = useState<'idle' | 'starting' | 'recording' | 'saving'>('idle');

  async function startRecording() {
    setStatus('starting');
    try {
      if (!(await requestRecordingPermissionsAsync()).granted) {
        showPermissionToast();
        return setStatus('idle');
      }
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      setStatus('recording');
    } catch {
      showToast(t('modules.narration.failed'), { tone: 'danger' });
      setStatus('idle');
    }
  }

  async function stopRecording() {
    setStatus('saving');
    try {
      await recorder.stop();
      // While recording is allowed, iOS plays sound through the earpiece.
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      if (recorder.uri === null) throw new Error('recorder.uri is null after stop()');
      onRecorded(await enqueueMedia({ uri: recorder.uri, mime: 'audio/mp4' }));
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'danger' });
    }
    setStatus('idle');
  }

  const stopAtLimit = useEffectEvent(() => void stopRecording());
  useEffect(() => {
    const timer = status === 'recording' ? setTimeout(() => stopAtLimit(), MAX_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [status]);

  return { status, durationMs: durationMillis, startRecording, stopRecording };
}
