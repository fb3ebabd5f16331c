// The app on the real dev server, with test logins and a "No signal" switch.
import '@expo/metro-runtime';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../App';
import { createServices } from '../src/services/createServices';
import { DevBar } from './app/DevBar';
import { DevSwitch } from './app/DevSwitch';
import { cutOffBy, toldBy } from './app/noSignal';
import type { LoginSource } from './app/TestLogins';

// The server runs on the computer that served this bundle.
const host = Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const serverUrl = `http://${host}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;

const noSignal = new DevSwitch('No signal');
const real = createServices(serverUrl);
const services = {
  ...real,
  transport: cutOffBy(noSignal, real.transport),
  lifecycle: toldBy(noSignal, real.lifecycle),
};

const logins: LoginSource = {
  list: async () => (await axios.get(`${serverUrl}/dev/logins`)).data,
  fetchCode: async (email) =>
    (await axios.post(`${serverUrl}/dev/logins/${encodeURIComponent(email)}`)).data.code,
};

registerRootComponent(() => (
  <App
    services={services}

    tools={<DevBar logins={logins} toggles={[noSignal]} />}
  />
));
