export function resetWidgets() {}
