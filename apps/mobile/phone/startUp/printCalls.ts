import { countCalls, type StartUpCalls } from './countCalls';
import { SIZES } from './largeJournal';

const counts: StartUpCalls[] = [];
for (const size of SIZES) counts.push(await countCalls(size));
console.log(JSON.stringify(counts, null, 2));
