import axios from 'axios';

import { seedArenaContract } from './seedContract';
import { DEV_TIME_HEADER, getFunctionsUrl } from '../functions/devServer';

/** Fills Arena with sample players whose results end at `now`. */
export async function requestArenaSeed(now: number): Promise<void> {
  await axios.post(
    `${getFunctionsUrl()}/${seedArenaContract.name}`,
    { data: {} },
    { headers: { [DEV_TIME_HEADER]: now } },
  );
}
