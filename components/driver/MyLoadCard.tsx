import type { Load } from '@dockmile/domain/load';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadCard } from '@/components/loads/LoadCard';

import { ArrivalQuestions } from './ArrivalQuestions';
import { NextActionButton } from './NextActionButton';

export function MyLoadCard({ load }: { load: Load }): ReactElement {
  return (
    <>
      <ArrivalQuestions load={load} />
      <LoadCard
        load={load}
        onPress={() => router.navigate(`/loads/${load.id}/drive`)}
        footer={<NextActionButton load={load} />}
      />
    </>
  );
}
