import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useIconsSettled } from '../components/Icon';
import { useLoaded } from '../hooks/useLoaded';
import { useSession } from '../hooks/useSession';
import { useUser } from '../hooks/useUser';
import { FirstLoadScreen } from '../screens/shared/FirstLoadScreen';
import { SignInScreen } from '../screens/shared/SignInScreen';
import { LinkedContainer } from './LinkedContainer';
import { SIGNED_OUT_LINKS } from './links';
import { RoleStack } from './RoleStack';

const SignedOut = createNativeStackNavigator<{ SignIn: undefined }>();

export function RootNavigation(): ReactElement | null {
  const session = useSession();
  // Fetched during sign-in, so that someone who goes straight underground has them.
  const iconsSettled = useIconsSettled();
  if (session.state === 'signedIn') return iconsSettled ? <SignedIn /> : null;

  // Sign-in has an address of its own, so the next person starts at their home, not where the last one left off.
  return (
    <LinkedContainer links={SIGNED_OUT_LINKS}>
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
