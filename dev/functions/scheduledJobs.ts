import axios from 'axios';

import { DEV_TIME_HEADER, getFunctionsUrl } from './devServer';

/** Runs a scheduled job as if the time were `now`. The emulators never fire a schedule. */
export async function runScheduledJob(name: string, now: number, host?: string): Promise<void> {
  await axios.post(`${getFunctionsUrl(host)}/${name}`, {}, { headers: { [DEV_TIME_HEADER]: now } });
}

export async function runAllScheduledJobs(now: number, host?: string): Promise<void> {
  const { data } = await axios.get<{ jobNames: string[] }>(getFunctionsUrl(host));
  for (const name of data.jobNames) await runScheduledJob(name, now, host);
}
