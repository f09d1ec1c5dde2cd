const SERVICE_NAMES = [
  'preview',
  'functions',
  'control',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'emulatorHub',
  'emulatorLogging',
  'mail',
  'objectStore',
  'ai',
  'identityProvider',
  'functionsEmulator',
  'eventarcEmulator',
  'tasksEmulator',
] as const;

export type Ports = Record<(typeof SERVICE_NAMES)[number], number>;

/** Ports are consecutive, so the dev entry finds every server from the address that it was loaded from. */
export function derivePorts(previewPort: number): Ports {
  return Object.fromEntries(SERVICE_NAMES.map((name, index) => [name, previewPort + index])) as Ports;
}
