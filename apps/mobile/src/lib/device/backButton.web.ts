interface Taker {
  handler: () => void;
  path: string;
}

const takers: Taker[] = [];
/** The history entry that the browser has just left. */
let left: NavigationHistoryEntry | undefined;
let returning = false;

function handlePopState(event: PopStateEvent): void {
  const taker = takers.at(-1);
  // The router goes through history too, but only once its screen has gone, or to arrive at the taker's.
  const leavesTaker = taker && left?.url && new URL(left.url).pathname === taker.path;
  if (!returning && !leavesTaker) return;
  event.stopImmediatePropagation();
  returning = !returning;
  if (!returning || !left) return;
  navigation.traverseTo(left.key);
  taker?.handler();
}

window.navigation?.addEventListener('currententrychange', ({ from }) => (left = from));
window.addEventListener('popstate', handlePopState);

/** Gives the browser's Back to `handler`. Back cannot be cancelled, so it is hidden from the router and undone. */
export function takeBackButton(handler: () => void, path: string): () => void {
  const taker = { handler, path };
  takers.push(taker);
  return () => void takers.splice(takers.indexOf(taker), 1);
}
