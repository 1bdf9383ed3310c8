import { useState } from 'react';
import { NavigationType, useLocation, useNavigationType } from 'react-router-dom';

/** Changes with each followed link or history step, but not when a filter replaces the URL. */
export function useVisitKey(): string {
  const { key } = useLocation();
  const navigationType = useNavigationType();
  const [visitKey, setVisitKey] = useState(key);
  if (navigationType !== NavigationType.Replace && key !== visitKey) setVisitKey(key);
  return visitKey;
}
