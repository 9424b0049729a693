export { default as LockCover } from './LockCover';
export { default as LockScreen } from './LockScreen';
