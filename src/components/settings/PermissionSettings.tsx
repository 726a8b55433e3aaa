import { useTranslation } from 'react-i18next';

import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import type { PermissionName } from '@/services/services';

import { ListCard } from '../common/Card';
import { IconTile, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { StatusLabel } from '../common/Status';

const STATUS_TONES = { granted: 'ok', denied: 'attention', undetermined: 'neutral' } as const;

function PermissionRow({ name, icon }: { name: PermissionName; icon: IconName }) {
  const { t } = useTranslation();
  const { status } = usePermission(name);
  return (
    <ListRow
      leading={<IconTile name={icon} />}
      title={t(`settings.permissions.${name}`)}
      trailing={
        status && (
          <StatusLabel
            text={t(`settings.permissionStatuses.${status}`)}
            tone={STATUS_TONES[status]}
            isCompact
          />
        )
      }
    />
  );
}

export function PermissionSettings() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <ListCard>
      <PermissionRow name="microphone" icon="mic-outline" />
      <PermissionRow name="camera" icon="camera-outline" />
      <PermissionRow name="notifications" icon="notifications-outline" />
      <ListRow
        leading={<IconTile name="open-outline" />}
        title={t('settings.openSystemSettings')}
        onPress={() => permissions.openSystemSettings()}
      />
    </ListCard>
  );
}
