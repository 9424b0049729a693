export async function widgetSurface(): Promise<void> {}
