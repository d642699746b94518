import { router } from 'expo-router';
import type { ReactElement } from 'react';

import appConfig from '@/app.json';
import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { Text } from '@/components/core/Text';
import { PermissionsSection } from '@/components/driver/PermissionsSection';
import { usePodDrafts } from '@/hooks/usePodDrafts';
import { useMember } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useSharingState } from '@/hooks/useTracking';
import { useQueueItems } from '@/hooks/useWriteQueue';

import { CompanySection } from './CompanySection';
import { ProfileCard } from './ProfileCard';

/** The content of the admin's Settings screen and of the driver's Settings tab. */
export function SettingsSections(): ReactElement {
  const { user, company } = useMember();
  const hasPodDraft = Boolean(usePodDrafts().data?.length);
  const hasUnsentItems = useQueueItems().length > 0 || hasPodDraft;
  const isSharingLocation = useSharingState().noticeTitle !== null;
  const signOut = useSignOut();
  return (
    <>
      <ProfileCard />
      {user.role === 'admin' && <CompanySection company={company} />}
      {user.hasDriverRole && <PermissionsSection />}
      <ListSection title="This phone">
        <ListRow
          icon={hasUnsentItems ? 'cloud-upload' : 'cloud-done'}
          tone={hasUnsentItems ? 'gold' : 'success'}
          label="Unsent work"
          description={hasUnsentItems ? "Some work hasn't been sent" : 'Everything is sent'}
          onPress={() => router.push('/settings/unsent')}
        />
      </ListSection>
      <ListSection title="Account">
        <ListRow
          icon="privacy-tip"
          label="Privacy"
          onPress={() => router.push('/settings/privacy')}
        />
        <ListRow
          icon="logout"
          tone="neutral"
          label="Sign out"
          description={isSharingLocation ? 'Stops sharing your location' : undefined}
          onPress={signOut}
        />
        <ListRow
          icon="delete-forever"
          tone="error"
          label="Delete account"
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListSection>
      <Text variant="small" color="textMuted" isCentered>
        Dockmile {appConfig.expo.version}
      </Text>
    </>
  );
}
