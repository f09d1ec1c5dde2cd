export function QuizResultsScreen() {
  return null;
}
