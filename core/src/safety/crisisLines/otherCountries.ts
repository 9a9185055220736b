import { ALL_DAY, type Country } from './types';

export const OTHER_COUNTRIES: Record<string, Country> = {
  BR: {
    name: 'Brazil',
    emergency: ['192'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'CVV',
        call: '188',
        hours: ALL_DAY,
        website: 'https://cvv.org.br',
        status: 'two-sources',
      },
    ],
  },
  IL: {
    name: 'Israel',
    emergency: ['101'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'ERAN',
        call: '1201',
        hours: ALL_DAY,
        website: 'https://en.eran.org.il',
        status: 'two-sources',
      },
    ],
  },
  IN: {
    name: 'India',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Tele MANAS',
        call: '14416',
        hours: ALL_DAY,
        website: 'https://telemanas.mohfw.gov.in/',
        status: 'two-sources',
      },
    ],
  },
  JP: {
    name: 'Japan',
    emergency: ['119'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Yorisoi Hotline',
        call: '0120 279 338',
        hours: '24 hours in Japanese; other languages (press 2) 10:00 to 22:00',
        website: 'https://www.since2011.net/yorisoi/',
        status: 'two-sources',
      },
    ],
  },
  KR: {
    name: 'South Korea',
    emergency: ['119'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Crisis line',
        call: '109',
        hours: ALL_DAY,
        website: 'https://www.129.go.kr/109',
        status: 'two-sources',
      },
    ],
  },
  MX: {
    name: 'Mexico',
    emergency: ['911'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Línea de la Vida',
        call: '800 911 2000',
        hours: ALL_DAY,
        website: 'https://www.gob.mx/conasama/articulos/linea-de-la-vida-800-911-2000',
        status: 'two-sources',
      },
    ],
  },
  PH: {
    name: 'Philippines',
    emergency: ['911'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'NCMH Crisis Hotline, from a mobile',
        call: '0917 899 8727',
        hours: ALL_DAY,
        website: 'https://ncmh.gov.ph',
        status: 'two-sources',
      },
      {
        role: 'crisis',
        name: 'NCMH Crisis Hotline',
        call: '1553',
        hours: ALL_DAY,
        website: 'https://ncmh.gov.ph',
        status: 'two-sources',
      },
    ],
  },
  SG: {
    name: 'Singapore',
    emergency: ['995'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Samaritans of Singapore',
        call: '1767',
        hours: ALL_DAY,
        website: 'https://www.sos.org.sg/',
        status: 'two-sources',
      },
      {
        role: 'crisis',
        name: 'national mindline',
        call: '1771',
        hours: ALL_DAY,
        website: 'https://www.mindline.sg',
        status: 'official',
      },
    ],
  },
  ZA: {
    name: 'South Africa',
    emergency: ['112', '10177'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'SADAG',
        call: '0800 567 567',
        hours: ALL_DAY,
        website: 'https://www.sadag.org/',
        status: 'two-sources',
      },
    ],
  },
};
