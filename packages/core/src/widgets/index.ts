export * from './widgetDay';
export * from './widgetAgenda';
