import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { SignJWT } from "jose";

import { DAY_MS } from "../../../src/time.ts";
import { START_TIME } from "../../support/server.ts";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1";
const LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1";
const ASN1_NULL = new Uint8Array([5, 0]);

async function createCertificate(subject, extensions, issuer?) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ["sign", "verify"]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(START_TIME - DAY_MS),
    notAfter: new Date(START_TIME + DAY_MS),
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Creates a chain shaped like the App Store's, and a function that signs a payload with it. */
export async function createCertificateChain() {
  const authority = new BasicConstraintsExtension(true);
  const root = await createCertificate("CN=Test Root", [authority]);
  const intermediate = await createCertificate(
    "CN=Test Intermediate",
    [authority, new Extension(INTERMEDIATE_MARKER_OID, false, ASN1_NULL)],
    root
  );
  const leaf = await createCertificate(
    "CN=Test Leaf",
    [new Extension(LEAF_MARKER_OID, false, ASN1_NULL)],
    intermediate
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) =>
      new SignJWT({ signedDate: START_TIME, ...payload })
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf.privateKey),
  };
}
