import { useState } from 'react';

export interface PaginationState<Row> {
  pageRows: Row[];
  pageIndex: number;
  firstRowIndex: number;
  rowCount: number;
  setPageIndex: (pageIndex: number) => void;
}

/** Pages a non-empty list that is already in memory. */
export function usePagination<Row>(rows: Row[], pageSize: number): PaginationState<Row> {
  const [requestedIndex, setPageIndex] = useState(0);
  // A live update can shorten the list.
  const pageIndex = Math.min(requestedIndex, Math.ceil(rows.length / pageSize) - 1);
  const firstRowIndex = pageIndex * pageSize;
  const pageRows = rows.slice(firstRowIndex, firstRowIndex + pageSize);
  return { pageRows, pageIndex, firstRowIndex, rowCount: rows.length, setPageIndex };
}
