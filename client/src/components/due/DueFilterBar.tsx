import { STREAMS } from '@fillway/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useUserServices } from '../../hooks/useServices';
import { useTeams } from '../../hooks/useTeams';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { IconButton } from '../IconButton';
import { HEADER_FONT_SCALE } from '../ScreenLayout';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';
import { DueFilterSheet } from './DueFilterSheet';

/** One chip per active filter that no other visible control shows. A tap removes the filter. */
function ActiveFilterChips({ includesStream }: { includesStream: boolean }) {
  const { t } = useTranslation();
  const { due } = useUserServices();
  const { stream, teamId, alertType } = useStore(due.store, (state) => state.filters);
  const teamName = useTeams().find((team) => team.id === teamId)?.name;
  const activeFilters = [
    includesStream && stream !== null ? { field: 'stream', name: t(`common.stream.${stream}`) } : null,
    teamId !== null ? { field: 'teamId', name: teamName ?? t('due.filters.team') } : null,
    alertType !== null ? { field: 'alertType', name: t(`common.eventType.${alertType}`) } : null,
  ].filter((filter) => filter !== null);
  if (activeFilters.length === 0) return null;

  return (
    <ChipGroup>
      {activeFilters.map(({ field, name }) => (
        <Chip
          key={field}
          role="button"
          icon="x"
          label={name}
          accessibilityLabel={t('due.filters.remove', { name })}
          onPress={() => due.setFilters({ [field]: null })}
        />
      ))}
    </ChipGroup>
  );
}

export function DueFilterBar() {
  const { t } = useTranslation();
  const { due } = useUserServices();
  const filters = useStore(due.store, (state) => state.filters);
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSearching = isSearchRequested || filters.searchText !== '';
  const streamOptions = [
    { value: null, label: t('common.all') },
    ...STREAMS.map((stream) => ({ value: stream, label: t(`common.stream.${stream}`) })),
  ];

  function changeSearchText(searchText: string) {
    setIsSearchRequested(true);
    due.setFilters({ searchText });
  }

  function closeSearch() {
    setIsSearchRequested(false);
    due.setFilters({ searchText: '' });
  }

  return (
    <>
      {isSearching ? (
        <View style={styles.bar}>
          <SearchField
            label={t('container.search.field')}
            value={filters.searchText}
            onChangeText={changeSearchText}
            autoFocus={isSearchRequested}
            style={styles.mainControl}
          />
          <Button
            variant="plain"
            label={t('common.cancel')}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
            onPress={closeSearch}
          />
        </View>
      ) : (
        <View style={styles.bar}>
          <SegmentedControl
            label={t('due.filters.stream')}
            options={streamOptions}
            value={filters.stream}
            onChange={(stream) => due.setFilters({ stream })}
            style={styles.mainControl}
          />
          <IconButton
            variant="outlined"
            icon="search"
            label={t('due.filters.search')}
            onPress={() => setIsSearchRequested(true)}
          />
          <IconButton
            variant="outlined"
            icon="sliders"
            label={t('due.filters.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      <ActiveFilterChips includesStream={isSearching} />
      {isSheetOpen && <DueFilterSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainControl: { flex: 1 },
});
