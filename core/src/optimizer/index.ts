export { buildBaselineSolution } from './baseline';
export { optimizeFleet } from './optimizeFleet';
export { shortenPath } from './shortenPath';
export { selectBestSolution } from './solution';
export * from './types';
