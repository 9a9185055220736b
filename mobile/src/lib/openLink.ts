import { openURL } from 'expo-linking';

import { openWebsite } from './contact';
import { notify } from './notify';

/** Hands the address to the app that owns it, such as mail or a store. */
export function openInItsApp(url: string): void {
  openURL(url).catch(() => notify(`That would not open: ${url.replace(/^mailto:/, '')}`));
}

export function openLink(url: string): void {
  if (url.startsWith('mailto:')) openInItsApp(url);
  else openWebsite(url);
}
