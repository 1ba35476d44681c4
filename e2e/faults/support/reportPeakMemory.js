// Preloaded into each server process. `maxRSS` is in kibibytes.
process.on('exit', () => {
  console.log(JSON.stringify({ peakMemoryBytes: process.resourceUsage().maxRSS * 1024 }));
});
