// For this tab alone, so another tab on the real journal is never switched under its user.
const KEY = 'sample-days-ahead';

export function readDaysAhead(): number | null {
  const text = sessionStorage.getItem(KEY);
  return text === null ? null : Number(text);
}

export async function writeDaysAhead(days: number | null): Promise<void> {
  if (days === null) sessionStorage.removeItem(KEY);
  else sessionStorage.setItem(KEY, String(days));
}

export async function restartApp(): Promise<void> {
  location.replace('/');
}
