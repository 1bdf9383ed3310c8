import { useSuspenseQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchResource } from '../../api/httpClient';

/** Downloads the photo itself, because an `img` element cannot send the bearer token. */
export function ReportPhoto({ path, label }: { path: string; label: string }) {
  const { data: blob } = useSuspenseQuery({
    queryKey: [path],
    queryFn: () => fetchResource<Blob>(path, { responseType: 'blob' }),
    staleTime: 'static',
  });
  const [objectUrl, setObjectUrl] = useState<string>();

  useEffect(() => {
    const url = URL.createObjectURL(blob);
    setObjectUrl(url);
    return () => URL.revokeObjectURL(url);
  }, [blob]);

  return (
    <a href={objectUrl} target="_blank" rel="noreferrer" title="Open at full size">
      <img src={objectUrl} alt={label} />
    </a>
  );
}
