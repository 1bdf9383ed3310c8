import { useTranslation } from 'react-i18next';
import { getFillAppearance } from '../../constants/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { useReadings } from '../../hooks/useReadings';
import type { LocalContainer } from '../../stores/containerStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { LoadingState } from '../LoadingState';
import { Section } from '../Section';
import { ReadingChart } from './ReadingChart';

export function ReadingsCard({ container }: { container: LocalContainer }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { data: readings, isError, refetch } = useReadings(container);
  const { dueThresholdPct } = container;

  function renderContent() {
    if (readings?.length === 0) return <AppText color="secondary">{t('container.chart.empty')}</AppText>;
    if (readings)
      return (
        <ReadingChart
          readings={readings}
          dueThresholdPct={dueThresholdPct}
          tone={getFillAppearance(container).tone}
        />
      );
    if (!isError) return <LoadingState />;
    return (
      <>
        <AppText color="secondary">{t('container.chart.unavailable')}</AppText>
        <Button variant="tinted" label={t('common.retry')} onPress={refetch} />
      </>
    );
  }

  return (
    <Section
      title={t('container.chart.title')}
      description={t('container.chart.threshold', { percent: formatPercent(dueThresholdPct) })}
    >
      <Card>{renderContent()}</Card>
    </Section>
  );
}
