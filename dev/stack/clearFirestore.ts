/** Deletes every document of `projectId` from the emulator at FIRESTORE_EMULATOR_HOST. */
export async function clearFirestore(projectId: string): Promise<void> {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  await fetch(`${url}/databases/(default)/documents`, { method: 'DELETE' });
}
