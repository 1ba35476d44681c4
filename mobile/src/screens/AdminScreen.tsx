import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FacilityList } from '@/components/admin/FacilityList';
import { NewFacilitySheet } from '@/components/admin/FacilitySheets';
import { MemberList } from '@/components/admin/MemberList';
import { TemplateList } from '@/components/templates/TemplateList';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAddParameter } from '@/hooks/useAddParameter';
import { useAdminRefetch } from '@/hooks/useAdminRefetch';
import { useUser } from '@/hooks/useSession';

const SECTIONS = ['facilities', 'members', 'templates'] as const;

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const { dealer } = useUser();
  const params = useLocalSearchParams<{ section?: string }>();
  const facilitySheet = useAddParameter('facility');
  const refetchAdminData = useAdminRefetch();

  const section = SECTIONS.find((name) => name === params.section) ?? 'facilities';
  const { List, addLabel, onAdd } = {
    facilities: {
      List: FacilityList,
      addLabel: t('admin.facility.new'),
      onAdd: facilitySheet.open,
    },
    members: {
      List: MemberList,
      addLabel: t('admin.member.new'),
      onAdd: () => router.navigate('/members/new'),
    },
    templates: {
      List: TemplateList,
      addLabel: t('templates.new'),
      onAdd: () => router.navigate('/templates/new'),
    },
  }[section];

  const header = (
    <TabHeader title={t('admin.title')} caption={dealer.name}>
      <IconButton variant="primary" icon="add" label={addLabel} onPress={onAdd} />
    </TabHeader>
  );

  return (
    <Screen header={header} onRefresh={refetchAdminData}>
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`admin.sections.${value}`) }))}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      <List onAdd={onAdd} />
      {facilitySheet.isOpen && <NewFacilitySheet onClose={facilitySheet.close} />}
    </Screen>
  );
}
