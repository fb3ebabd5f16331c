import axios from 'axios';
import type { Transport } from '../Services';

/** `serverUrl` is absolute, with no slash at its end. */
export function createHttpTransport(serverUrl: string, Socket = globalThis.WebSocket): Transport {
  const http = axios.create({ baseURL: serverUrl, withCredentials: true, validateStatus: () => true });
  return {
    async request({ method, path, body, token, signal }) {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const { status, data } = await http.request<unknown>({
        method,
        url: path,
        data: body,
        headers,
        signal,
      });
      return { status, body: data };
    },

    openLive(token, { onFrame, onClose }) {
      const socket = new Socket(`${serverUrl.replace(/^http/, 'ws')}/live`);
      socket.onopen = () => socket.send(JSON.stringify({ type: 'hello', token }));
      socket.onmessage = (event) => onFrame(String(event.data));
      socket.onerror = onClose;
      socket.onclose = onClose;
      return () => socket.close();
    },
  };
}
