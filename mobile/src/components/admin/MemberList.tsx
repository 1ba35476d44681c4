import type { Member, Role } from '@prepline/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { QueryContent } from '@/components/ui/QueryContent';
import { TextField } from '@/components/ui/TextField';
import { useFacilities } from '@/hooks/useFacilities';
import { useMembers } from '@/hooks/useMembers';
import { useUser } from '@/hooks/useSession';
import { getStationNames, searchMembers } from '@/lib/members';

const GROUP_ORDER: Role[] = ['coordinator', 'worker'];
const MIN_SEARCHABLE_MEMBER_COUNT = 8;

export function MemberList({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <QueryContent query={useMembers()}>
      {(members) => (
        <>
          {(members.length >= MIN_SEARCHABLE_MEMBER_COUNT || searchText !== '') && (
            <TextField
              label={t('admin.member.search')}
              placeholder={t('admin.member.search')}
              isLabelHidden
              icon="search"
              value={searchText}
              onChangeText={setSearchText}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
            />
          )}
          <MemberGroups
            members={searchMembers(members, searchText)}
            onClearSearch={() => setSearchText('')}
          />
          {members.length === 1 && (
            <EmptyState
              isCompact
              icon="members"
              title={t('admin.member.aloneTitle')}
              message={t('admin.member.aloneMessage')}
              action={{ label: t('admin.member.invite'), icon: 'invite', onPress: onAdd }}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

function MemberGroups({
  members,
  onClearSearch,
}: {
  members: Member[];
  onClearSearch: () => void;
}): ReactNode {
  const { t } = useTranslation();

  if (members.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="search"
        tone="neutral"
        title={t('admin.member.noMatchTitle')}
        message={t('admin.member.noMatchMessage')}
        action={{ label: t('common.clearSearch'), variant: 'secondary', onPress: onClearSearch }}
      />
    );
  }

  return GROUP_ORDER.map((role) => {
    const rows = members
      .filter((member) => member.role === role)
      .map((member) => <MemberRow key={member.id} member={member} />);

    return (
      rows.length > 0 && (
        <ListSection key={role} title={t(`admin.member.groups.${role}`)}>
          {rows}
        </ListSection>
      )
    );
  });
}

function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { data: facilities = [] } = useFacilities();
  const isSelf = useUser().id === member.id;
  const stationNames = getStationNames(facilities, member.stationIds).join(', ');

  return (
    <ListRow
      leading={<Avatar name={member.displayName} size={40} />}
      title={isSelf ? t('admin.member.you', { name: member.displayName }) : member.displayName}
      subtitle={
        stationNames ||
        t(member.role === 'coordinator' ? 'admin.member.allOrders' : 'admin.member.noStations')
      }
      detail={member.hasSignedIn ? undefined : t('admin.member.invited')}
      onPress={() => router.navigate(`/members/${member.id}`)}
    />
  );
}
