export function MyTrainingScreen() {
  return null;
}
