// The app on the fake server. A reload starts the demo mine again.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../../App';
import { createServices } from '../../src/services/createServices';
import { DevBar } from '../app/DevBar';
import { toldBy } from '../app/noSignal';
import type { LoginSource } from '../app/TestLogins';
import { FakeServer } from './FakeServer';
import { FAKE_CODE } from './FakeSignIn';
import { localPushChannel } from './localPushChannel';

const server = new FakeServer();
// Hermes has no zone data to lay shifts out with, but a fixed offset needs none.
const demo = server.seed(Platform.OS === 'web' ? {} : { timeZone: '+00:00', days: 2 });

const real = createServices('');
const services = {
  ...real,
  transport: server.transport,
  secrets: real.secrets ?? real.storage,
  lifecycle: toldBy(server.offline, real.lifecycle),
  push: localPushChannel(server),
};

const logins: LoginSource = { list: async () => (await demo).logins, fetchCode: async () => FAKE_CODE };
const toggles = [server.offline, server.slow, server.conflict];

function SeededApp(): ReactElement {
  use(demo);
  return (
    <App
      services={services}

      tools={<DevBar logins={logins} toggles={toggles} />}
    />
  );
}

registerRootComponent(() => (
  <Suspense>
    <SeededApp />
  </Suspense>
));
