export { default as CreateButton, CREATE_BUTTON_CLEARANCE } from './CreateButton';
export { default as EmptyJournal } from './EmptyJournal';
export { default as GroupHeading } from './GroupHeading';
export { default as TodayHero } from './TodayHero';
