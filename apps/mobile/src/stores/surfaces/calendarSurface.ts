export async function calendarSurface(): Promise<void> {}
