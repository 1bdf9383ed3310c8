import type { Position, TravelTimes } from '@fillway/core';
import type { RequestContext } from '../context';
import { listMatrixRows } from '../planning/sharedMatrix';
import { estimateRouter } from '../roads/estimateRouter';
import { findGraphDirectory } from '../roads/graphStore';

async function findRoadDurations(context: RequestContext, points: Position[]): Promise<number[][] | null> {
  const graphDirectory = findGraphDirectory(context.config.dataDirectory, context.orgId);
  if (graphDirectory === null) return null;
  try {
    return await context.travelTimeClient.computeRoadDurations({ graphDirectory, points });
  } catch (error) {
    context.logger.error(
      { err: error, graphDirectory },
      'Road travel times failed; answering with estimates',
    );
    return null;
  }
}

/** A matrix never mixes sources: unless the roads connect all `points`, every value is an estimate. */
export async function computeTravelTimes(context: RequestContext, points: Position[]): Promise<TravelTimes> {
  const roadDurations = await findRoadDurations(context, points);
  if (roadDurations !== null) return { travelTimeSource: 'road', durationsSeconds: roadDurations };
  return {
    travelTimeSource: 'estimate',
    durationsSeconds: listMatrixRows(await estimateRouter.computeMatrix(points)),
  };
}
