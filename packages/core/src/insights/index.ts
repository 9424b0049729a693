export * from './breakdown';
export * from './charts';
export * from './figures';
export * from './overview';
export * from './periods';
export * from './reports';
export * from './yearbook';
