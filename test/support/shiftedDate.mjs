// Preloaded into the built server, so that a test can say what time it is. Time still runs.
const realNow = Date.now;
let offset = Number(process.env.CLOCK_OFFSET_MS);
Date.now = () => realNow() + offset;

process.on('message', (next) => {
  offset = next;
  process.send('set');
});
// The server must not outlive a test run that was killed.
process.on('disconnect', () => process.exit());
process.channel.unref();
