import type { CompletionSubmission } from '@lanyard/domain/api/records';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';

/** Leaves time to save the record within the 3 s that location may add to signing. */
const LOCATION_TIMEOUT_MS = 2500;
const MAX_POSITION_AGE_MS = 120_000;
/** Lower accuracies rely on the network, which a site may lack. */
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

export type LocationStatus = 'included' | 'optional' | 'denied';
type Coordinates = CompletionSubmission['location'];

async function readCoordinates(): Promise<Coordinates> {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}

function readCoordinatesWithTimeout(): Promise<Coordinates> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    void readCoordinates()
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

/** The system's permission prompt appears only when the worker asks to add their location. */
export function useSigningLocation() {
  const [status, setStatus] = useState<LocationStatus>('optional');

  useEffect(() => {
    Location.getForegroundPermissionsAsync().then(
      ({ granted, canAskAgain }) => {
        if (granted) setStatus('included');
        else if (!canAskAgain) setStatus('denied');
      },
      () => setStatus('denied'),
    );
  }, []);

  useEffect(() => {
    // A fix that starts while the worker signs is the last known position when they finish.
    if (status === 'included') void readCoordinates();
  }, [status]);

  return {
    status,
    include: () =>
      void Location.requestForegroundPermissionsAsync().then(
        ({ granted }) => setStatus(granted ? 'included' : 'denied'),
        () => setStatus('denied'),
      ),
    exclude: () => setStatus('optional'),
    getCoordinates: async () => (status === 'included' ? readCoordinatesWithTimeout() : null),
  };
}
