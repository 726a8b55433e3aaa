import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SectionHeader, TabHeader } from '@/components/common/Headers';
import { IconTile } from '@/components/common/Icon';
import { TwoColumns } from '@/components/common/Layout';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Notice } from '@/components/common/Status';
import { AlertSettings } from '@/components/settings/AlertSettings';
import { ExportBackupRow, RestoreBackupRow } from '@/components/settings/BackupRows';
import { DeleteAllDataRow } from '@/components/settings/DeleteAllDataRow';
import { GeneralSettings } from '@/components/settings/GeneralSettings';
import { PermissionSettings } from '@/components/settings/PermissionSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<TabHeader title={t('settings.title')} subtitle={t('settings.subtitle')} />}>
      <TwoColumns
        first={
          <>
            <SectionHeader title={t('settings.sections.general')} />
            <GeneralSettings />
            <SectionHeader title={t('settings.sections.alerts')} />
            <AlertSettings />
          </>
        }
        second={
          <>
            <SectionHeader title={t('settings.sections.permissions')} />
            <PermissionSettings />
            <SectionHeader title={t('settings.sections.data')} />
            <ListCard>
              <ExportBackupRow />
              <RestoreBackupRow />
              <DeleteAllDataRow />
            </ListCard>
            <ListCard>
              <ListRow
                leading={<IconTile name="information-circle-outline" />}
                title={t('about.title')}
                subtitle={t('about.subtitle')}
                onPress={() => navigation.navigate('About')}
              />
            </ListCard>
            <Notice tone="fair" text={t('common.disclaimer')} />
          </>
        }
      />
    </Screen>
  );
}
