import type { PagedList } from '../hooks/usePagedList';
import { Button } from './Button';

export function LoadMoreButton({ list }: { list: PagedList<unknown> }) {
  if (!list.hasNextPage) return null;
  return (
    <div className="card-footer centered">
      <Button variant="text" isBusy={list.isFetchingNextPage} onClick={list.loadNextPage}>
        Show older
      </Button>
    </div>
  );
}
