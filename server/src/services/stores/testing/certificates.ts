import 'reflect-metadata';
import { KeyObject, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose/jwt/sign';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

export interface Chain {
  root: Buffer;
  sign(payload: object): Promise<string>;
}

/** Root, intermediate and leaf, carrying the markers that Apple's own do. */
export async function createChain(): Promise<Chain> {
  const levels = [
    { name: 'CN=Test root', extensions: [new BasicConstraintsExtension(true)] },
    {
      name: 'CN=Test intermediate',
      extensions: [
        new BasicConstraintsExtension(true),
        new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL),
      ],
    },
    {
      name: 'CN=Test leaf',
      extensions: [new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL)],
    },
  ];
  const certificates: Buffer[] = [];
  const newKeys = () => webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  let signer = { name: 'CN=Test root', keys: await newKeys() };
  for (const { name, extensions } of levels) {
    const keys = name === signer.name ? signer.keys : await newKeys();
    const certificate = await X509CertificateGenerator.create({
      subject: name,
      issuer: signer.name,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: signer.keys.privateKey,
      extensions,
    });
    certificates.unshift(Buffer.from(certificate.rawData));
    signer = { name, keys };
  }
  const x5c = certificates.map((der) => der.toString('base64'));
  const leafKey = KeyObject.from(signer.keys.privateKey);
  return {
    root: certificates.at(-1) as Buffer,
    sign: (payload) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leafKey),
  };
}
