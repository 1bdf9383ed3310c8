import { findNeighbors, type Neighbors } from './neighbors';
import { NodeSet } from './NodeSet';
import type { Random } from './random';
import { createRouteEditor, type RouteEditor } from './routeEditor';
import { createRouteGraph, type RouteGraph } from './routeGraph';
import { getDrivingSeconds } from './solution';
import type { StreamProblem } from './streamProblem';

/**
 * What the steps of one search share. Each step is a factory that destructures the arrays it needs
 * once, which lets V8 compile them as constants.
 */
export interface SearchState {
  problem: StreamProblem;
  graph: RouteGraph;
  editor: RouteEditor;
  neighbors: Neighbors;
  random: Random;
  /** Driving time from each stop to its nearest disposal site. */
  secondsToDisposal: Int32Array;
  /** The stops that the current iteration tries to insert. */
  pendingStops: NodeSet;
}

function computeSecondsToDisposal({ matrix, stops, disposalSites }: StreamProblem): Int32Array {
  return Int32Array.from(stops, (stop) =>
    Math.min(
      ...disposalSites.map((site) => getDrivingSeconds(matrix, stop.locationIndex, site.locationIndex)),
    ),
  );
}

export function createSearchState(problem: StreamProblem, random: Random): SearchState {
  const graph = createRouteGraph(problem);
  return {
    problem,
    graph,
    editor: createRouteEditor(problem, graph),
    neighbors: findNeighbors(problem),
    random,
    secondsToDisposal: computeSecondsToDisposal(problem),
    pendingStops: new NodeSet(problem.stops.length),
  };
}
