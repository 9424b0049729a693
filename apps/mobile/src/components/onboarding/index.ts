export { default as LanguageSwitch } from './LanguageSwitch';
export { default as Welcome } from './Welcome';
