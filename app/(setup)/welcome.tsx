import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AuthHeading } from '@/components/auth/AuthHeading';
import { DeactivatedNotice } from '@/components/auth/DeactivatedNotice';
import { SetupChoiceCard } from '@/components/auth/SetupChoiceCard';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/core/Row';
import { Screen } from '@/components/core/Screen';
import { SignedOutWorkNotice } from '@/components/sync/SignedOutWorkNotice';
import { useSessionState } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

export default function WelcomeRoute(): ReactElement {
  const { session } = useSessionState();
  const signOut = useSignOut();
  return (
    <Screen hasGlow>
      <AuthHeading title="Welcome to Dockmile" subtitle={`Signed in as ${session?.email}`} />
      {session?.isDeactivated && <DeactivatedNotice />}
      <SignedOutWorkNotice />
      <SetupChoiceCard
        icon="business"
        tone="gold"
        title="Create a company"
        description="For owner-operators and fleet owners."
        onPress={() => router.push('/create-company')}
      />
      <SetupChoiceCard
        icon="local-shipping"
        tone="action"
        title="Join a company"
        description="For drivers and dispatchers with an invite code."
        onPress={() => router.push('/join-company')}
      />
      <Row isSpread canWrap>
        <Button isCompact variant="text" label="Sign out" onPress={signOut} />
        <Button
          isCompact
          variant="text"
          label="Delete account"
          onPress={() => router.push('/delete-account')}
        />
      </Row>
    </Screen>
  );
}
