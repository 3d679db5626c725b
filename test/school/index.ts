export { FIVE_YEAR_SCHOOL, generateSchool, type School } from './generateSchool';
export { largestPlan } from './plans';
export { loadSchool, schoolEntries } from './storedSchool';
