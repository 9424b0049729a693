import { router } from 'expo-router';

/** Opens the form for the decision that a change of course led to. */
export function logNextDecision(decisionId: string, noteId: string): void {
  router.push({ pathname: '/decision/new', params: { after: decisionId, note: noteId } });
}
