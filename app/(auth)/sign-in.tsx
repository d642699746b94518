import { type ReactElement, useState } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';

export default function SignInRoute(): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  if (isCodeSent) {
    return (
      <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })}
    />
  );
}
