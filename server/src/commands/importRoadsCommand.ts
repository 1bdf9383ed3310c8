import { Command } from 'commander';
import { getOrganization } from '../models/organizationModel';
import { importRoads } from '../roads/importRoads';
import { runWithContext } from './commandContext';

export const importRoadsCommand = new Command('import-roads')
  .description("build an organisation's road graph from an OpenStreetMap extract")
  .requiredOption('--org-id <id>', 'id of the organisation')
  .requiredOption('--input-file <file>', 'extract in .osm.pbf format')
  .action(({ orgId, inputFile }: { orgId: string; inputFile: string }) =>
    runWithContext(({ database, config }) => {
      console.log(`Importing roads for ${getOrganization(database, orgId).name}`);
      return importRoads({ dataDirectory: config.dataDirectory, orgId, inputFile, onProgress: console.log });
    }),
  );
