import type { Cloud } from './cloudPort';

export const absentCloud: Cloud = {
  service: null,
  askForAccess: () => Promise.resolve(),
  connect: () => Promise.reject(new Error('There is no cloud here')),
  onChange: () => () => undefined,
};
