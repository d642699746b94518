import { getLoadLabel, type Load } from '@dockmile/domain/load';
import { STOP_KINDS } from '@dockmile/domain/stop';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import type { LoadEditor } from '@/hooks/useLoadForm';
import { hasLockedBillingTerms } from '@/lib/loadForm/loadUpdate';

import { BrokerCard } from './BrokerCard';
import { DetentionTerms } from './DetentionTerms';
import { LoadFormFooter } from './LoadFormFooter';
import { StopCard } from './StopCard';

interface LoadFormScreenProps {
  title: string;
  editor: LoadEditor;
  /** The latest version of the load that is being edited. */
  savedLoad?: Load;
  headerAction?: ReactNode;
  /** Shown above the fields. */
  summary?: ReactNode;
  /** Shown below the stops. */
  children?: ReactNode;
}

export function LoadFormScreen({
  title,
  editor,
  savedLoad,
  headerAction,
  summary,
  children,
}: LoadFormScreenProps): ReactElement {
  const isBillingLocked = savedLoad !== undefined && hasLockedBillingTerms(savedLoad);
  return (
    <FormProvider {...editor.form}>
      <Screen
        header={
          <ScreenHeader title={title} subtitle={savedLoad && getLoadLabel(savedLoad)}>
            {headerAction}
          </ScreenHeader>
        }
        footer={<LoadFormFooter editor={editor} />}
      >
        {summary}
        <BrokerCard loadId={editor.loadId} savedLoad={savedLoad} />
        {STOP_KINDS.map((stopKind) => (
          <StopCard key={stopKind} stopKind={stopKind} savedStop={savedLoad?.[stopKind]} />
        ))}
        {children}
        {!isBillingLocked && <DetentionTerms />}
      </Screen>
    </FormProvider>
  );
}
