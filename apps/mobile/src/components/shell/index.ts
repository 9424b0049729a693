export { default as AppFrame } from './AppFrame';
export { default as TabBar, type TabItem } from './TabBar';
export { default as ToastBar } from './ToastBar';
export { default as Trouble } from './Trouble';
