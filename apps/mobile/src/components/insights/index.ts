export { default as AsExpectedCard } from './AsExpectedCard';
export { default as AverageRow } from './AverageRow';
export { default as BiasCard } from './BiasCard';
export { default as Counters } from './Counters';
export { default as GroupRow } from './GroupRow';
export { default as OutcomeChart } from './OutcomeChart';
export { default as PairChart } from './PairChart';
export { default as RateRow } from './RateRow';
export * from './figureWords';
