export * from './glance';
export * from './widgetAgenda';
