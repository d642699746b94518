import { getLoadLabel } from '@dockmile/domain/load';
import type { TeamMember } from '@dockmile/domain/team';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/core/Avatar';
import { Badge } from '@/components/core/Badge';
import { CallButton } from '@/components/core/CallButton';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { LoadStatusBadge } from '@/components/loads/LoadStatusBadge';
import { palette, spacing } from '@/constants/theme';
import { useMemberMenu } from '@/hooks/useMemberMenu';
import { useMember } from '@/hooks/useSession';
import { ROLE_LABELS } from '@/lib/team/teamText';

import { EditMemberSheet } from './EditMemberSheet';

const AVATAR_SIZE = 40;

export function MemberRow({ member }: { member: TeamMember }): ReactElement {
  const { user } = useMember();
  const [isEditing, setIsEditing] = useState(false);
  const openMenu = useMemberMenu(member, () => setIsEditing(true));
  const isDrivingAdmin = member.role === 'admin' && member.hasDriverRole;

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        onPress={() => void openMenu()}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <Avatar name={member.name} size={AVATAR_SIZE} />
        <View style={styles.details}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {member.id === user.id ? `${member.name} (you)` : member.name}
          </Text>
          <Text variant="small" color="textMuted">
            {describeMember(member)}
          </Text>
          {(member.currentLoad !== null || isDrivingAdmin) && (
            <Row canWrap>
              {member.currentLoad && <LoadStatusBadge load={member.currentLoad} />}
              {isDrivingAdmin && <Badge label={ROLE_LABELS.admin} />}
            </Row>
          )}
        </View>
        {member.phone === null && <Icon name="chevron-right" color="textMuted" />}
      </Pressable>
      {member.phone !== null && (
        <View style={styles.callButton}>
          <CallButton name={member.name} phone={member.phone} />
        </View>
      )}
      {isEditing && <EditMemberSheet member={member} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

function describeMember({
  active,
  hasDriverRole,
  email,
  truckNumber,
  currentLoad,
}: TeamMember): string {
  if (!active || !hasDriverRole) return email;
  const loadText = currentLoad ? getLoadLabel(currentLoad) : 'Available';
  return truckNumber === null ? loadText : `Truck ${truckNumber} · ${loadText}`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  pressed: { backgroundColor: palette.pressed },
  details: { flex: 1, gap: spacing.xs },
  callButton: { alignSelf: 'center', marginRight: spacing.lg },
});
