import { useState } from 'react';

const PAGE_SIZE = 50;

export interface PaginationState<Row> {
  pageRows: Row[];
  pageIndex: number;
  firstRowIndex: number;
  rowCount: number;
  setPageIndex: (pageIndex: number) => void;
}

/** Pages a non-empty list that is already in memory. */
export function usePagination<Row>(rows: Row[]): PaginationState<Row> {
  const [requestedIndex, setPageIndex] = useState(0);
  // A live update can shorten the list.
  const pageIndex = Math.min(requestedIndex, Math.ceil(rows.length / PAGE_SIZE) - 1);
  const firstRowIndex = pageIndex * PAGE_SIZE;
  const pageRows = rows.slice(firstRowIndex, firstRowIndex + PAGE_SIZE);
  return { pageRows, pageIndex, firstRowIndex, rowCount: rows.length, setPageIndex };
}
