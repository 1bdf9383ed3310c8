import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useUserServices } from '../../hooks/useServices';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { IconTile } from '../IconTile';

export function NotificationCard() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { notifications } = useUserServices();
  const status = useStore(notifications.store, (state) => state.permissionStatus);
  const isGranted = status === 'granted';
  const tone = isGranted ? 'primary' : 'warning';

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={isGranted ? 'bell' : 'bell-off'} tone={tone} />}
        title={t('settings.notifications')}
        subtitle={t(isGranted ? 'settings.notificationsOnHint' : 'settings.notificationsOffHint')}
        annotation={
          <Badge
            tone={tone}
            label={t(isGranted ? 'settings.notificationsOn' : 'settings.notificationsOff')}
          />
        }
      />
      {!isGranted && (
        <ButtonRow>
          {status === 'undetermined' && (
            <Button label={t('settings.allowNotifications')} onPress={notifications.requestPermission} />
          )}
          <Button variant="tinted" label={t('common.openSettings')} onPress={device.openSettings} />
        </ButtonRow>
      )}
    </Card>
  );
}
