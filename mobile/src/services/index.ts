import { getCalendars } from 'expo-localization';

import { createAuth } from './account/createAuth';
import { tidyDevice } from './account/tidyDevice';
import { createBilling } from './billing/createBilling';
import { thisShop } from './billing/thisShop';
import { watchPurchases } from './billing/watchPurchases';
import type { Api } from './contracts/api';
import type { Member } from './contracts/auth';
import type { Billing } from './contracts/billing';
import type { Conversation } from './contracts/coach';
import type { DeviceValues } from './contracts/deviceValues';
import type { ExportFile } from './contracts/export';
import type { Reminders } from './contracts/push';
import { createFileOutlet } from './export/fileOutlet';
import { gatherExport } from './export/gatherExport';
import { createProviderSignIn } from './identity/providerSignIn';
import { theseProviders } from './identity/theseProviders';
import { watchConnectivity } from './local/connectivity';
import { newId } from './local/random';
import { createSharedValues } from './local/sharedValues';
import { createLocalPush } from './local/stand-ins/localPush';
import { thisDevice as device } from './local/thisDevice';
import { createReminders } from './reminders/createReminders';
import { rememberSchedule } from './reminders/rememberSchedule';
import { thisNotifier } from './reminders/thisNotifier';
import { createConversation } from './remote/coachConversation';
import { createCoachLink } from './remote/coachLink';
import { serverUrl } from './remote/serverUrl';
import { createServiceStore } from './remote/serviceStore';
import { createTransport } from './remote/transport';

const transport = createTransport(serverUrl);
const connectivity = watchConnectivity(serverUrl);
const sharedValues = createSharedValues(device);
const timezone = (): string | null => getCalendars()[0]?.timeZone ?? null;
const publicApi: Api = { call: (method, path, body) => transport({ method, path, body }) };
const auth = createAuth(
  { device, transport, connectivity, now: () => Date.now(), timezone },
  sharedValues,
);
const service = createServiceStore(publicApi, sharedValues);
const notifier = rememberSchedule(thisNotifier, sharedValues);
const files = createFileOutlet(sharedValues);
tidyDevice(auth, notifier, files);

const reminders = new WeakMap<Member, Reminders>();

function remindersFor(member: Member): Reminders {
  const own =
    reminders.get(member) ??
    createReminders(member, createLocalPush(member, notifier, newId), connectivity);
  reminders.set(member, own);
  return own;
}

/** What runs for as long as a member is signed in. Returns the function that stops it. */
function attend(member: Member): () => void {
  const shop = thisShop();
  const stops = [remindersFor(member).watch(), shop && watchPurchases(member, shop, connectivity)];
  return () => stops.forEach((stop) => stop?.());
}

/** The one place where implementations are picked. */
export const services = {
  auth,
  connectivity,
  publicApi,
  serverUrl,
  newId,
  /** Not tied to an account. Loaded by `auth.start`, and usable even when storage is not. */
  sharedValues: sharedValues as DeviceValues,
  service,
  providers: createProviderSignIn(theseProviders, service, publicApi, auth),
  notifier,
  files,
  attend,
  remindersFor,
  exportFor: (member: Member): Promise<ExportFile> => gatherExport(member, Date.now()),
  billingFor: (member: Member): Billing => createBilling(member, service, thisShop()),
  coachFor: (member: Member): Conversation =>
    createConversation(member, createCoachLink(serverUrl, member.tokens, connectivity), newId),
};
