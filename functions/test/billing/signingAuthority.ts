import { webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

// Apple's library requires these marker extensions on the chain.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

interface Issuer {
  subject: string;
  privateKey: webcrypto.CryptoKey;
}

async function issueCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2045-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

const encodeSegment = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Creates a certificate chain shaped like the App Store's, and signs payloads with it. */
export async function createSigningAuthority() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Root', [authority]);
  const intermediate = await issueCertificate(
    'CN=Intermediate',
    [authority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate('CN=Leaf', [new Extension(LEAF_OID, false, ASN1_NULL)], intermediate);
  const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) };

  return {
    rootCertificate: root.der,
    async signPayload(payload: object) {
      const content = `${encodeSegment(header)}.${encodeSegment(payload)}`;
      const signature = await webcrypto.subtle.sign(ALGORITHM, leaf.privateKey, Buffer.from(content));
      return `${content}.${Buffer.from(signature).toString('base64url')}`;
    },
  };
}
