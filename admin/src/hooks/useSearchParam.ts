import { useSearchParams } from 'react-router-dom';

/** State kept in the URL, so that a filter can be linked to and survives Back. */
export function useSearchParam<Value extends string>(
  name: string,
  allowedValues?: readonly Value[],
): [Value | undefined, (value: Value | undefined) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: Value | undefined): void {
    // `searchParams` lags behind the URL while a navigation is rendering.
    const nextParams = new URLSearchParams(location.search);
    if (value === undefined) nextParams.delete(name);
    else nextParams.set(name, value);
    setSearchParams(nextParams, { replace: true });
  }

  const value = searchParams.get(name) as Value | null;
  const isAllowed = value !== null && (allowedValues?.includes(value) ?? true);
  return [isAllowed ? value : undefined, setValue];
}
