import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { MenuCard } from '../MenuRow';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 25;

interface ExpandableMenuCardProps<Item> {
  items: Item[];
  renderRow: (item: Item, index: number) => ReactElement;
}

/** Mounts a long list in steps, for a page or sheet that cannot hold a virtualised one. */
export function ExpandableMenuCard<Item>({ items, renderRow }: ExpandableMenuCardProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <MenuCard>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('plans.showMore', { hiddenCount })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </MenuCard>
  );
}
