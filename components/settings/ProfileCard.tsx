import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/core/Avatar';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { Row } from '@/components/core/Row';
import { Text } from '@/components/core/Text';
import { spacing } from '@/constants/theme';
import { useMember } from '@/hooks/useSession';
import { ROLE_LABELS } from '@/lib/team/teamText';

import { DriverRoleSwitch } from './DriverRoleSwitch';

const AVATAR_SIZE = 56;

export function ProfileCard(): ReactElement {
  const { user, company } = useMember();
  return (
    <Card>
      <Row>
        <Avatar name={user.name} size={AVATAR_SIZE} />
        <View style={styles.names}>
          <Text variant="section" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {company.name}
          </Text>
        </View>
        <IconButton
          icon="edit"
          label="Edit profile"
          onPress={() => router.push('/settings/profile')}
        />
      </Row>
      <Text variant="small" color="textSecondary">
        {user.email}
      </Text>
      <Row canWrap>
        <Badge label={ROLE_LABELS[user.role]} tone="action" />
        {user.hasDriverRole && user.truckNumber !== null && (
          <Badge label={`Truck ${user.truckNumber}`} icon="local-shipping" />
        )}
      </Row>
      {user.role === 'admin' && <DriverRoleSwitch />}
    </Card>
  );
}

const styles = StyleSheet.create({ names: { flex: 1, marginLeft: spacing.xs } });
