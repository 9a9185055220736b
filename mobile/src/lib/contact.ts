import { dialString } from '@companion/core/rules/plan';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { notify } from './notify';

function open(url: string, number: string): void {
  openURL(url).catch(() => notify(`This device cannot do that. Use a phone to reach ${number}.`));
}

export function callNumber(number: string): void {
  open(`tel:${dialString(number)}`, number);
}

export function textNumber(number: string, body = ''): void {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  open(
    `sms:${dialString(number)}${body && `${separator}body=${encodeURIComponent(body)}`}`,
    number,
  );
}

export function openWebsite(url: string): void {
  openBrowserAsync(url).catch(() => notify(`That page would not open: ${url}`));
}
