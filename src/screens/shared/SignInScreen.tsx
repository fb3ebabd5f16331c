import { useState, type ReactElement } from 'react';
import { counted } from '../../../domain/words';
import { Callout } from '../../components/feedback/Callout';
import { useSession } from '../../hooks/useSession';
import { CodeStep } from './signIn/CodeStep';
import { EmailStep } from './signIn/EmailStep';
import { Portal } from './signIn/Portal';
import { StepHeading } from './signIn/StepHeading';

const FIRST_TIME =
  'Joining a crew? Use the address that was invited. Any other starts a new mine, with you as its Manager.';

const WHY_AGAIN = {
  expired:
    'This device has been out of reach of the server for too long. Find signal and ask for a new code.',
  refused: 'Your session has ended. Ask for a new code to carry on.',
  signedOut: undefined,
  left: undefined,
};

export function SignInScreen(): ReactElement {
  const session = useSession();
  const last = session.state === 'signedOut' ? session.last : null;
  const whyAgain = last ? WHY_AGAIN[last.reason] : undefined;
  const [step, setStep] = useState({ email: last?.email ?? '', needsCode: false });

  return (
    <Portal footnote={whyAgain ? undefined : FIRST_TIME}>
      {step.needsCode ? (
        <CodeStep email={step.email} onChangeEmail={() => setStep({ ...step, needsCode: false })} />
      ) : (
        <>
          <StepHeading title={whyAgain ? 'Sign in again' : 'Sign in'}>
            {whyAgain ?? 'No password needed. We email you a code.'}
          </StepHeading>
          {last && last.waiting > 0 && (
            <Callout
              tone="ochre"
              icon="cloud-upload"
              title={`${counted(last.waiting, 'change is', 'changes are')} waiting`}
              message="Nothing is lost. Syncing carries on when the same person signs in on this device."
            />
          )}
          <EmailStep email={step.email} onContinue={(email) => setStep({ email, needsCode: true })} />
        </>
      )}
    </Portal>
  );
}
