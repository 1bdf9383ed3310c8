import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useApiMutation } from './useApiMutation';
import { useFormatters } from './useFormatters';
import { useUserServices } from './useServices';

export function useRouteShortening(): { isShortening: boolean; shortenRoute: () => void } {
  const { t } = useTranslation();
  const { route } = useUserServices();
  const { formatDuration } = useFormatters();
  const { isPending, mutate } = useApiMutation({
    sendRequest: () => route.shortenRoute(),
    onSuccess: ({ savedSeconds, travelTimeSource }) => {
      if (savedSeconds < 60) showToast(t('route.shorten.unchanged'));
      else showToast(t(`route.shorten.${travelTimeSource}`, { duration: formatDuration(savedSeconds) }));
    },
  });
  return { isShortening: isPending, shortenRoute: mutate };
}
