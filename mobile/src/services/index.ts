import { getCalendars } from 'expo-localization';

import { createAuth } from './account/createAuth';
import type { Api } from './contracts/api';
import type { Member } from './contracts/auth';
import type { Conversation } from './contracts/coach';
import type { DeviceValues } from './contracts/deviceValues';
import { watchConnectivity } from './local/connectivity';
import { newId } from './local/random';
import { createSharedValues } from './local/sharedValues';
import { createLocalBilling } from './local/stand-ins/localBilling';
import { thisDevice as device } from './local/thisDevice';
import { createConversation } from './remote/coachConversation';
import { createCoachLink } from './remote/coachLink';
import { serverUrl } from './remote/serverUrl';
import { createTransport } from './remote/transport';

const transport = createTransport(serverUrl);
const connectivity = watchConnectivity(serverUrl);
const sharedValues = createSharedValues(device);
const timezone = (): string | null => getCalendars()[0]?.timeZone ?? null;
const publicApi: Api = { call: (method, path, body) => transport({ method, path, body }) };

/** The one place where implementations are picked. */
export const services = {
  auth: createAuth(
    { device, transport, connectivity, now: () => Date.now(), timezone },
    sharedValues,
  ),
  connectivity,
  publicApi,
  serverUrl,
  newId,
  /** Not tied to an account. Loaded by `auth.start`, and usable even when storage is not. */
  sharedValues: sharedValues as DeviceValues,
  billingFor: createLocalBilling,
  coachFor: (member: Member): Conversation =>
    createConversation(member, createCoachLink(serverUrl, member.tokens, connectivity), newId),
};
