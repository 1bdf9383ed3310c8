import { access, writeFile } from 'node:fs/promises';
import { buildTiles } from './buildTiles';
import { getRoadLinesFile, replaceGraph } from './graphStore';
import { extractRoadLines } from './roadLines';
import { loadValhalla } from './valhalla';

interface RoadImport {
  dataDirectory: string;
  orgId: string;
  /** An OpenStreetMap extract in .osm.pbf format. */
  inputFile: string;
  onProgress: (message: string) => void;
}

/** Replaces the organisation's roads. If it fails, the previous roads stay in use. */
export async function importRoads({
  dataDirectory,
  orgId,
  inputFile,
  onProgress,
}: RoadImport): Promise<void> {
  await access(inputFile);
  await loadValhalla();
  await replaceGraph(dataDirectory, orgId, async (graphDirectory) => {
    await buildTiles(inputFile, graphDirectory, onProgress);

    onProgress('Extracting road lines for the map');
    const roads = await extractRoadLines(inputFile);
    const roadCount = roads.majorRoads.length + roads.minorRoads.length;
    if (roadCount === 0) throw new Error(`inputFile ${inputFile} contains no public roads`);
    await writeFile(getRoadLinesFile(graphDirectory), JSON.stringify(roads));
    onProgress(`Found ${roadCount} road segments`);
  });
  onProgress('New plans and travel times now use these roads');
}
