/** This thread's CPU time in milliseconds, which other work on the machine changes far less than the clock's. */
export function cpuMs(): number {
  // Linux brings a thread's figure up to date only at each tick, or when asked for the whole process's.
  process.cpuUsage();
  const { user, system } = process.threadCpuUsage();
  return (user + system) / 1000;
}
