// npm run dev:fake [-- --lan]: the app alone, on a server in its own memory.
import { runCommand } from './environment';
import { LAN, readFlags } from './flags';
import { serveApp } from './serveApp';

runCommand(async () => serveApp('dev/fake', readFlags({ lan: LAN }).lan ?? false));
