export { default as AverageRow } from './AverageRow';
export { default as BiasCard } from './BiasCard';
export { default as GroupRow } from './GroupRow';
export { default as OutcomeChart } from './OutcomeChart';
export { default as PairChart } from './PairChart';
export { default as RateRow } from './RateRow';
export { default as StatTiles } from './StatTiles';
export * from './figureWords';
