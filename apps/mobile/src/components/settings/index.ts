export { default as LanguageRow } from './LanguageRow';
export { default as PlanCard } from './PlanCard';
export { LANGUAGE_NAMES } from './languageNames';
