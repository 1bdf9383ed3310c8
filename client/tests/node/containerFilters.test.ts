import { expect, test } from 'vitest';
import { searchContainers } from '../../src/services/containers/containerFilters';

test('a search counts only candidates towards maxCount', () => {
  const containers = ['Bin 1', 'Bin 2', 'Skip 3', 'Bin 4', 'Bin 5'].map((label) => ({
    label,
    address: null,
  }));

  const matches = searchContainers(containers, 'bin', 2, ({ label }) => label !== 'Bin 1');

  expect(matches).toMatchObject([{ label: 'Bin 2' }, { label: 'Bin 4' }]);
});
