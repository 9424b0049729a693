export function resetCalendar() {}
