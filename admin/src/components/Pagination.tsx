import { MdChevronLeft, MdChevronRight } from 'react-icons/md';
import type { PaginationState } from '../hooks/usePagination';
import { formatNumber } from '../utils/format';
import { IconButton } from './Button';

export function Pagination({ pagination }: { pagination: PaginationState<unknown> }) {
  const { pageRows, pageIndex, firstRowIndex, rowCount, setPageIndex } = pagination;
  const lastRowNumber = firstRowIndex + pageRows.length;
  return (
    <div className="actions pagination">
      <p className="muted" role="status">
        {formatNumber(firstRowIndex + 1)}–{formatNumber(lastRowNumber)} of {formatNumber(rowCount)}
      </p>
      <IconButton
        icon={MdChevronLeft}
        label="Previous page"
        disabled={pageIndex === 0}
        onClick={() => setPageIndex(pageIndex - 1)}
      />
      <IconButton
        icon={MdChevronRight}
        label="Next page"
        disabled={lastRowNumber === rowCount}
        onClick={() => setPageIndex(pageIndex + 1)}
      />
    </div>
  );
}
