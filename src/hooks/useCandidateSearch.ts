import type { Candidate } from '../domain/candidate';
import { sortedCandidates } from '../store/selectors';
import { useSearch } from './useSearch';
import { useCandidates } from './useStores';

const nameOf = (candidate: Candidate) => [candidate.name];

export const useCandidateSearch = () => useSearch(useCandidates(sortedCandidates), nameOf);
