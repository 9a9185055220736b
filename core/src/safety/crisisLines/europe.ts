import { ALL_DAY, type Country } from './types';

export const EUROPE: Record<string, Country> = {
  AT: {
    name: 'Austria',
    emergency: ['144', '112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'TelefonSeelsorge',
        call: '142',
        hours: ALL_DAY,
        website: 'https://www.telefonseelsorge.at/notruf-142',
        status: 'two-sources',
      },
    ],
  },
  BE: {
    name: 'Belgium',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Crisis line, in Dutch',
        call: '1813',
        hours: ALL_DAY,
        website: 'https://www.zelfmoord1813.be',
        status: 'two-sources',
      },
      {
        role: 'crisis',
        name: 'Crisis line, in French',
        call: '0800 32 123',
        hours: ALL_DAY,
        website: 'https://www.preventionsuicide.be',
        status: 'two-sources',
      },
    ],
  },
  CH: {
    name: 'Switzerland',
    emergency: ['144', '112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Die Dargebotene Hand',
        call: '143',
        hours: ALL_DAY,
        website: 'https://www.143.ch',
        status: 'two-sources',
      },
    ],
  },
  DE: {
    name: 'Germany',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'TelefonSeelsorge',
        call: '0800 111 0 111',
        hours: ALL_DAY,
        website: 'https://www.telefonseelsorge.de/telefon/',
        status: 'two-sources',
      },
      {
        role: 'eating',
        name: 'BIÖG',
        call: '0221 892031',
        hours: 'Monday to Thursday 10:00 to 22:00, Friday to Sunday 10:00 to 18:00',
        website: 'https://essstoerungen.bioeg.de/',
        status: 'two-sources',
      },
    ],
  },
  DK: {
    name: 'Denmark',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Livslinien',
        call: '70 201 201',
        hours: 'Not open all day',
        website: 'https://www.livslinien.dk',
        status: 'two-sources',
      },
      { role: 'eating', name: 'Somenta', website: 'https://somenta.dk/', status: 'one-source' },
    ],
  },
  ES: {
    name: 'Spain',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Línea 024',
        call: '024',
        hours: ALL_DAY,
        website: 'https://www.sanidad.gob.es/linea024/home.htm',
        status: 'two-sources',
      },
      {
        role: 'eating',
        name: 'ACAB, in Barcelona',
        website: 'https://www.acab.org/',
        status: 'one-source',
      },
    ],
  },
  FI: {
    name: 'Finland',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'MIELI, in Finnish',
        call: '09 2525 0111',
        hours: ALL_DAY,
        website: 'https://mieli.fi',
        status: 'two-sources',
      },
    ],
  },
  FR: {
    name: 'France',
    emergency: ['15', '112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Crisis line',
        call: '3114',
        hours: ALL_DAY,
        website: 'https://3114.fr/',
        status: 'two-sources',
      },
      {
        role: 'eating',
        name: 'Anorexie Boulimie Info Écoute',
        call: '09 69 325 900',
        hours: 'Monday, Tuesday, Thursday and Friday, 16:00 to 18:00',
        website: 'https://www.ffab.fr/',
        status: 'two-sources',
      },
    ],
  },
  IT: {
    name: 'Italy',
    emergency: ['112', '118'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Telefono Amico',
        call: '02 2327 2327',
        website: 'https://www.telefonoamico.it',
        status: 'two-sources',
      },
      {
        role: 'eating',
        name: 'SOS Disturbi Alimentari',
        call: '800 180 969',
        website: 'https://sosdisturbialimentari.it/',
        status: 'two-sources',
      },
    ],
  },
  NL: {
    name: 'Netherlands',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: '113 Zelfmoordpreventie',
        call: '113',
        hours: ALL_DAY,
        website: 'https://www.113.nl/english',
        status: 'two-sources',
      },
      {
        role: 'eating',
        name: 'Proud2Bme, web chat',
        website: 'https://www.proud2bme.nl/',
        status: 'one-source',
      },
    ],
  },
  NO: {
    name: 'Norway',
    emergency: ['113'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Mental Helse',
        call: '116 123',
        hours: ALL_DAY,
        website: 'https://mentalhelse.no/fa-hjelp/hjelpetelefonen',
        status: 'two-sources',
      },
      {
        role: 'eating',
        name: 'ROS',
        call: '948 17 818',
        website: 'https://www.nettros.no',
        status: 'two-sources',
      },
    ],
  },
  PL: {
    name: 'Poland',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Centrum Wsparcia',
        call: '800 70 2222',
        hours: ALL_DAY,
        website: 'https://centrumwsparcia.pl',
        status: 'two-sources',
      },
    ],
  },
  PT: {
    name: 'Portugal',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'National suicide prevention line',
        website: 'https://www.sns24.gov.pt/pt/servico/linha-nacional-de-prevencao-do-suicidio',
        status: 'one-source',
      },
    ],
  },
  SE: {
    name: 'Sweden',
    emergency: ['112'],
    checked: '2027-01',
    lines: [
      {
        role: 'crisis',
        name: 'Mind Självmordslinjen',
        call: '90101',
        hours: ALL_DAY,
        website: 'https://mind.se',
        status: 'two-sources',
      },
    ],
  },
};
