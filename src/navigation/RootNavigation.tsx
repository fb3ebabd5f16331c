import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useIconsSettled } from '../components/Icon';
import { useLoaded } from '../hooks/useLoaded';
import { useSession } from '../hooks/useSession';
import { useUser } from '../hooks/useUser';
import { FirstLoadScreen } from '../screens/shared/FirstLoadScreen';
import { SignInScreen } from '../screens/shared/SignInScreen';
import { LinkedContainer } from './LinkedContainer';
import { ARRIVAL_LINKS, SIGNED_OUT_LINKS } from './links';
import { RoleStack } from './RoleStack';

const SignedOut = createNativeStackNavigator<{ SignIn: undefined }>();

export function RootNavigation(): ReactElement | null {
  const session = useSession();
  // Fetched during sign-in, so that someone who goes straight underground has them.
  const iconsSettled = useIconsSettled();
  if (session.state === 'signedIn') return iconsSettled ? <SignedIn /> : null;

  const { last } = session;
  const passedOn = last?.sinceLaunch && (last.reason === 'signedOut' || last.reason === 'left');
  return (
    <LinkedContainer links={passedOn ? SIGNED_OUT_LINKS : ARRIVAL_LINKS}>
      <SignedOut.Navigator>
        <SignedOut.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: 'Sign in', headerShown: false }}
        />
      </SignedOut.Navigator>
    </LinkedContainer>
  );
}

function SignedIn(): ReactElement {
  const { role } = useUser();
  return useLoaded() ? <RoleStack key={role} role={role} /> : <FirstLoadScreen />;
}
